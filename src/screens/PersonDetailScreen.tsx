import { IconButton } from '../components/IconButton';
import { DeletePersonButton } from '../components/people/DeletePersonButton';
import { FaceGridSkeleton } from '../components/people/FaceGrid';
import { PersonFaces } from '../components/people/PersonFaces';
import { PersonNameSheet } from '../components/people/PersonNameSheet';
import { PersonProfile, PersonProfileSkeleton } from '../components/people/PersonProfile';
import { RequestErrorState } from '../components/RequestErrorState';
import { Screen } from '../components/Screen';
import { ScrollContent } from '../components/ScrollContent';
import { ServerButton } from '../components/ServerButton';
import { StackHeader } from '../components/StackHeader';
import { MAX_FACES_PER_PERSON } from '../config/limits';
import { useDisclosure } from '../hooks/useDisclosure';
import { useIsOnline } from '../hooks/useIsOnline';
import { useRefreshControl } from '../hooks/useRefreshControl';
import { hasErrorCode } from '../services/api/apiError';
import { useGetPersonQuery } from '../store/api/peopleApi';
import type { Person } from '../types/api';
import type { StackScreenProps } from '../types/navigation';
import { showConfirmationToast, showRequestErrorToast } from '../utils/toasts';

export function PersonDetailScreen({ navigation, route }: StackScreenProps<'PersonDetail'>) {
  const {
    currentData: person,
    error,
    isFetching,
    refetch,
  } = useGetPersonQuery(route.params.personId);
  const refreshControl = useRefreshControl(refetch);
  const renameSheet = useDisclosure();
  const isOnline = useIsOnline();

  function openAddFace({ id, name, faceCount }: Person) {
    if (faceCount >= MAX_FACES_PER_PERSON) {
      showRequestErrorToast({ errorCode: 'FACE_LIMIT_EXCEEDED' });
    } else {
      navigation.navigate('AddFace', { personId: id, personName: name });
    }
  }

  if (!person || hasErrorCode(error, 'NOT_FOUND')) {
    return (
      <Screen header={<StackHeader />}>
        <ScrollContent>
          {error && !isFetching ? (
            <RequestErrorState error={error} onRetry={refetch} />
          ) : (
            <>
              <PersonProfileSkeleton />
              <FaceGridSkeleton />
            </>
          )}
        </ScrollContent>
      </Screen>
    );
  }

  return (
    <Screen
      header={
        <StackHeader
          action={
            <IconButton
              icon="pencil"
              label="Rename"
              onPress={renameSheet.open}
              isDisabled={!isOnline}
            />
          }
        />
      }
      footer={
        <>
          <ServerButton icon="camera" label="Add Face" onPress={() => openAddFace(person)} />
          <DeletePersonButton person={person} />
        </>
      }
    >
      <ScrollContent refreshControl={refreshControl}>
        <PersonProfile person={person} />
        <PersonFaces faces={person.faces} />
      </ScrollContent>
      <PersonNameSheet
        person={person}
        isOpen={renameSheet.isOpen}
        onClose={renameSheet.close}
        onSaved={() => showConfirmationToast('Name changed')}
      />
    </Screen>
  );
}
