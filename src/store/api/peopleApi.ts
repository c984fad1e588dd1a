import { toInterval } from '../../services/history/dateRanges';
import type { Person, PersonDetail, Schemas } from '../../types/api';
import { baseApi } from './baseApi';
import { cursorPaging } from './paging';

const PEOPLE_PAGE_SIZE = 50;
const NEWEST_PEOPLE_COUNT = 6;

export const DELETED_PERSON_TAGS = ['People', 'Stats', 'Operations', 'Operation'] as const;

interface AddFaceRequest {
  personId: string;
  imageUri: string;
  consent: boolean;
  overrideWarnings: boolean;
  idempotencyKey: string;
}

export const peopleApi = baseApi.injectEndpoints({
  endpoints: build => ({
    getTodayStats: build.query<Schemas['Stats'], void>({
      query: () => {
        const today = new Date();
        return { url: '/stats', params: toInterval({ firstDay: today, lastDay: today }) };
      },
      providesTags: ['Stats'],
    }),
    listPeople: build.infiniteQuery<Schemas['PersonPage'], { search: string }, string | null>({
      infiniteQueryOptions: cursorPaging,
      query: ({ queryArg: { search }, pageParam }) => ({
        url: '/people',
        params: {
          search: search || undefined,
          cursor: pageParam ?? undefined,
          limit: PEOPLE_PAGE_SIZE,
        },
      }),
      providesTags: ['People'],
    }),
    listNewestPeople: build.query<Schemas['PersonPage'], void>({
      query: () => ({ url: '/people', params: { sort: 'newest', limit: NEWEST_PEOPLE_COUNT } }),
      providesTags: ['People'],
    }),
    getPerson: build.query<PersonDetail, string>({
      query: personId => ({ url: `/people/${personId}` }),
      providesTags: ['Person'],
      // The entry of a deleted person must not outlive their screen.
      keepUnusedDataFor: 0,
    }),
    createPerson: build.mutation<Person, { name: string; idempotencyKey: string }>({
      query: ({ name, idempotencyKey }) => ({
        method: 'POST',
        url: '/people',
        data: { name },
        idempotencyKey,
      }),
      invalidatesTags: ['People', 'Stats'],
    }),
    renamePerson: build.mutation<PersonDetail, { personId: string; name: string }>({
      query: ({ personId, name }) => ({
        method: 'PATCH',
        url: `/people/${personId}`,
        data: { name },
      }),
      invalidatesTags: ['People', 'Person', 'Operations', 'Operation'],
    }),
    deletePerson: build.mutation<unknown, string>({
      query: personId => ({ method: 'DELETE', url: `/people/${personId}` }),
      invalidatesTags: DELETED_PERSON_TAGS,
    }),
    detectFaces: build.query<Schemas['Detection'], string>({
      query: image => ({ method: 'POST', url: '/detect', multipart: { imageUris: { image } } }),
      keepUnusedDataFor: 0,
    }),
    addFace: build.mutation<Schemas['FaceImage'], AddFaceRequest>({
      query: ({ personId, imageUri, idempotencyKey, ...fields }) => ({
        method: 'POST',
        url: `/people/${personId}/faces`,
        multipart: { imageUris: { image: imageUri }, fields },
        idempotencyKey,
      }),
      invalidatesTags: ['People', 'Person', 'Stats'],
    }),
    deleteFace: build.mutation<unknown, Schemas['FaceImage']>({
      query: face => ({ method: 'DELETE', url: `/faces/${face.id}` }),
      invalidatesTags: ['People', 'Person', 'Stats', 'Operation'],
    }),
  }),
});

export const {
  useGetTodayStatsQuery,
  useListPeopleInfiniteQuery,
  useListNewestPeopleQuery,
  useGetPersonQuery,
  useCreatePersonMutation,
  useRenamePersonMutation,
  useDeletePersonMutation,
  useDetectFacesQuery,
  useAddFaceMutation,
  useDeleteFaceMutation,
} = peopleApi;
