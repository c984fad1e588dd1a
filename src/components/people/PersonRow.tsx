import { memo } from 'react';
import type { Person } from '../../types/api';
import { formatCount } from '../../utils/formatCount';
import { Avatar } from '../Avatar';
import { Icon } from '../Icon';
import { ListRow } from '../ListRow';

interface PersonRowProps {
  person: Person;
  isDisabled: boolean;
  onSelect(person: Person): void;
}

export const PersonRow = memo(function PersonRow({ person, isDisabled, onSelect }: PersonRowProps) {
  return (
    <ListRow
      title={person.name}
      subtitle={person.faceCount > 0 ? formatCount(person.faceCount, 'photo') : 'No photos yet'}
      leading={<Avatar name={person.name} imageRef={person.thumbnailImageId} />}
      trailing={!isDisabled && <Icon name="chevron-right" size={18} tone="tertiary" />}
      isDisabled={isDisabled}
      onPress={() => onSelect(person)}
    />
  );
});
