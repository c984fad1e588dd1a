import type { operations } from '../../src/services/api/schema.generated';
import type { Schemas } from '../factories';
import type { FakeAccount } from './FakeAccount';
import type { FakeApi } from './FakeApi';

/** An `operationId` of openapi.yaml. */
export type RouteName = keyof operations;

export interface HttpRequest {
  method: string;
  url: string;
  headers: Headers;
  /** JSON or multipart fields. A file is its URI, and a repeated field is an array. */
  body: Record<string, unknown>;
  timeoutMs?: number;
}

export interface HttpResponse {
  status: number;
  headers?: Record<string, string>;
  body: unknown;
}

export interface RecordedRequest extends HttpRequest {
  routeName: RouteName;
  /** The path parameter, or an empty string. */
  id: string;
  query: Record<string, string>;
  token: string;
  idempotencyKey: string | null;
}

export interface Route {
  /** Method and path, such as `GET /people/:id`. */
  endpoint: string;
  status?: number;
  isPublic?: boolean;
  /** The type of the operation that the route logs. */
  operationType?: Schemas['OperationType'];
  /** `account` is the session's account; public routes have none. */
  handleRequest(context: RecordedRequest & { api: FakeApi; account: FakeAccount }): unknown;
}

/** The routes that need face models, with the result that the fake returns in their place. */
export interface ModelResults {
  detectFaces: Schemas['Detection'];
  trackFace: Schemas['TrackedFrame'];
  verifyFaces: Partial<Schemas['VerifyResult']>;
  recognizeFaces: Partial<Schemas['RecognizeResult']>;
  analyzeFaces: Partial<Schemas['AnalyzeResult']>;
  checkLiveness: Partial<Schemas['LivenessResult']>;
  confirmWink: Partial<Schemas['WinkResult']>;
}
