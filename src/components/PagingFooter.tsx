import { StyleSheet, View } from 'react-native';
import { spacing } from '../config/theme';
import { RetryNotice, type RetryNoticeProps } from './RetryNotice';
import { Spinner } from './Spinner';

/** The end of a paged list: progress for the next page, or its error with Retry. */
export function PagingFooter({
  isLoading,
  ...noticeProps
}: RetryNoticeProps & { isLoading: boolean }) {
  return (
    <View style={styles.footer}>{isLoading ? <Spinner /> : <RetryNotice {...noticeProps} />}</View>
  );
}

const styles = StyleSheet.create({ footer: { paddingTop: spacing.md } });
