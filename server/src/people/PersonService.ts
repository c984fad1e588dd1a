import { ApiError, requireRecord } from '../http/ApiError.js';
import { createKeyReuseError, type CreationContext } from '../http/idempotency.js';
import type { ApiRequest, Schemas } from '../http/types.js';
import type { ImageRepository } from '../images/ImageRepository.js';
import type { ImageService } from '../images/ImageService.js';
import type { FaceRepository } from './FaceRepository.js';
import type { GalleryCache } from './GalleryCache.js';
import { createSearchKey, parseName, type PersonName } from './names.js';
import type { PersonRepository } from './PersonRepository.js';
import { toFaceResponse, toPersonResponse } from './personResponse.js';

export class PersonService {
  constructor(
    private readonly personRepository: PersonRepository,
    private readonly faceRepository: FaceRepository,
    private readonly imageRepository: ImageRepository,
    private readonly images: ImageService,
    private readonly galleries: GalleryCache,
  ) {}

  listPeople(ownerId: string, query: ApiRequest<'listPeople'>['query']): Schemas['PersonPage'] {
    const searchKey = createSearchKey(query.search ?? '');
    const page = this.personRepository.listPeople(ownerId, { ...query, searchKey });
    return { ...page, items: page.items.map(toPersonResponse) };
  }

  getPerson(ownerId: string, personId: string): Schemas['PersonDetail'] {
    const person = requireRecord(this.personRepository.findPerson(ownerId, personId), 'Person');
    const faces = this.faceRepository.listFaces(ownerId, personId);
    return { ...toPersonResponse(person), faces: faces.map(toFaceResponse) };
  }

  createPerson({ ownerId, idempotencyKey }: CreationContext, rawName: string): Schemas['Person'] {
    const name = parseName(rawName);
    const existingPerson =
      idempotencyKey && this.personRepository.findPersonByIdempotencyKey(ownerId, idempotencyKey);
    if (existingPerson) {
      if (existingPerson.uniqueKey !== name.uniqueKey) throw createKeyReuseError();
      return toPersonResponse(existingPerson);
    }
    this.assertNameAvailable(ownerId, name);
    return toPersonResponse(this.personRepository.insertPerson(ownerId, name, idempotencyKey));
  }

  renamePerson(ownerId: string, personId: string, rawName: string): Schemas['PersonDetail'] {
    requireRecord(this.personRepository.findPerson(ownerId, personId), 'Person');
    const name = parseName(rawName);
    this.assertNameAvailable(ownerId, name, personId);
    this.personRepository.updatePerson(ownerId, personId, name);
    return this.getPerson(ownerId, personId);
  }

  async deletePerson(ownerId: string, personId: string): Promise<void> {
    const faceIds = this.getPerson(ownerId, personId).faces.map(face => face.id);
    await this.eraseFaces(ownerId, faceIds, () => {
      const imageIds = this.imageRepository.deletePersonImages(ownerId, personId);
      this.personRepository.deletePerson(ownerId, personId);
      return imageIds;
    });
  }

  async deleteFace(ownerId: string, faceId: string): Promise<void> {
    const { personId } = requireRecord(this.faceRepository.findFace(ownerId, faceId), 'Face');
    await this.eraseFaces(ownerId, [faceId], () => {
      this.personRepository.updatePerson(ownerId, personId);
      return this.imageRepository.deleteImage(ownerId, faceId);
    });
  }

  /** Updates the gallery in the same tick as the commit, so that no check can match these faces. */
  private eraseFaces(
    ownerId: string,
    faceIds: string[],
    deleteRows: () => string[],
  ): Promise<void> {
    const fileDeletion = this.images.eraseImages(ownerId, deleteRows);
    this.galleries.updateGallery(ownerId, gallery => gallery.removeFaces(faceIds));
    return fileDeletion;
  }

  private assertNameAvailable(ownerId: string, name: PersonName, renamedPersonId?: string): void {
    const person = this.personRepository.findPersonByUniqueKey(ownerId, name.uniqueKey);
    if (person && person.id !== renamedPersonId) {
      throw new ApiError('NAME_TAKEN', 'A person with this name already exists');
    }
  }
}
