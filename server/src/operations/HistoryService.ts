import { ApiError, requireRecord } from '../http/ApiError.js';
import type { ApiRequest, Schemas } from '../http/types.js';
import type { ImageRepository } from '../images/ImageRepository.js';
import type { ImageService } from '../images/ImageService.js';
import type { FaceRepository } from '../people/FaceRepository.js';
import { createSearchKey } from '../people/names.js';
import type { PersonRepository } from '../people/PersonRepository.js';
import type { HistoryRepository } from './HistoryRepository.js';
import type { OperationRepository, OperationRow } from './OperationRepository.js';
import { toOperationResponse } from './operationResponse.js';

type Interval = ApiRequest<'getStats'>['query'];
type HistoryQuery = ApiRequest<'listOperations'>['query'];

export class HistoryService {
  constructor(
    private readonly operationRepository: OperationRepository,
    private readonly historyRepository: HistoryRepository,
    private readonly personRepository: PersonRepository,
    private readonly faceRepository: FaceRepository,
    private readonly imageRepository: ImageRepository,
    private readonly images: ImageService,
  ) {}

  listOperations(ownerId: string, query: HistoryQuery): Schemas['OperationPage'] {
    const filter = {
      ...parseInterval(query),
      type: query.type,
      searchKey: createSearchKey(query.search ?? ''),
    };
    const { items, nextCursor } = this.historyRepository.listOperations(ownerId, filter, query);
    const relatedRecords = this.loadRelatedRecords(ownerId, items);
    const isOnlyPage = query.cursor === undefined && nextCursor === null;
    const countOperations = () =>
      isOnlyPage ? items.length : this.historyRepository.countOperations(ownerId, filter);
    return {
      items: items.map((operation, index) => toOperationResponse(operation, relatedRecords[index])),
      nextCursor,
      totalCount: query.includeTotalCount ? countOperations() : undefined,
    };
  }

  getOperation(ownerId: string, operationId: string): Schemas['Operation'] {
    const operation = this.requireOperation(ownerId, operationId);
    const [relatedRecords] = this.loadRelatedRecords(ownerId, [operation]);
    const landmarksByFace = this.operationRepository.findLandmarks(ownerId, operationId);
    return toOperationResponse(operation, { ...relatedRecords, landmarksByFace });
  }

  async deleteOperation(ownerId: string, operationId: string): Promise<void> {
    this.requireOperation(ownerId, operationId);
    await this.images.eraseImages(ownerId, () => {
      const imageIds = this.imageRepository.deleteOperationImages(ownerId, operationId);
      this.operationRepository.deleteOperation(ownerId, operationId);
      return imageIds;
    });
  }

  getStats(ownerId: string, interval: Interval): Schemas['Stats'] {
    return {
      personCount: this.personRepository.countPeople(ownerId),
      faceCount: this.faceRepository.countFaces(ownerId),
      operationCount: this.historyRepository.countOperations(ownerId, parseInterval(interval)),
    };
  }

  private requireOperation(ownerId: string, operationId: string): OperationRow {
    return requireRecord(this.operationRepository.findOperation(ownerId, operationId), 'Operation');
  }

  /** Returns the images and matches of each operation, in the order of `operations`. */
  private loadRelatedRecords(ownerId: string, operations: OperationRow[]) {
    const ids = operations.map(operation => operation.id);
    const images = groupByOperationId(this.imageRepository.listOperationImages(ownerId, ids));
    const matches = groupByOperationId(this.operationRepository.listMatches(ownerId, ids));
    return ids.map(id => ({
      inputImageRefs: images.get(id)?.map(image => image.id) ?? [],
      matches: matches.get(id) ?? [],
    }));
  }
}

function groupByOperationId<Row extends { operationId: string | null }>(rows: Row[]) {
  const groups = new Map<string | null, Row[]>();
  for (const row of rows)
    groups.set(row.operationId, [...(groups.get(row.operationId) ?? []), row]);
  return groups;
}

function parseInterval({ from, to }: Interval) {
  return { from: parseTimestamp('from', from), to: parseTimestamp('to', to) };
}

/** The date-time format admits values that Date rejects, such as a leap second. */
function parseTimestamp(parameterName: string, timestamp?: string): Date | undefined {
  if (timestamp === undefined) return undefined;
  const date = new Date(timestamp);
  if (Number.isNaN(date.getTime())) {
    throw new ApiError('VALIDATION_FAILED', `${parameterName} is not a valid ISO 8601 timestamp`);
  }
  return date;
}
