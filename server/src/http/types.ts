import type { Request } from 'express';
import type { components, operations } from './schema.generated.js';

export type Schemas = components['schemas'];

type OperationId = keyof operations;

type ContentOf<Message> = Message extends { content: infer Content }
  ? Content[keyof Content]
  : never;

type ParametersOf<Id extends OperationId, Location extends 'path' | 'query'> = NonNullable<
  operations[Id]['parameters'][Location]
>;

/** The request validator fills in the defaults that openapi.yaml declares for these parameters. */
type WithDefaults<Query> = Query & Required<Pick<Query, keyof Query & ('limit' | 'sort')>>;

type SuccessResponseOf<Id extends OperationId> = operations[Id]['responses'][Exclude<
  keyof operations[Id]['responses'],
  'default'
>];

/** A validated request for the operation `Id` of openapi.yaml. It also types the response body. */
export type ApiRequest<Id extends OperationId> = Request<
  ParametersOf<Id, 'path'>,
  ContentOf<SuccessResponseOf<Id>>,
  ContentOf<operations[Id]['requestBody']>,
  WithDefaults<ParametersOf<Id, 'query'>>
>;

export type AnyRequest = Pick<Request, 'get' | 'ip' | 'files'>;
