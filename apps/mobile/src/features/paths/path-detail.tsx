import { isLessonOpen } from '@devotional/domain';
import { FlashList } from '@shopify/flash-list';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useRouter, type ScreenProps } from '../../shared/routes';
import { Screen } from '../../shared/screen';
import { DoneMark } from '../../ui/done-mark';
import { Icon } from '../../ui/icon';
import { EmptyState } from '../../ui/notice';
import { Row } from '../../ui/row';
import { Inline, Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { column, space } from '../../ui/theme';
import { AwaitingLessons } from './awaiting-lessons';
import { PathProgress } from './path-progress';
import { lessonRoute, usePaths } from './use-paths';

export function PathDetail({ route }: ScreenProps<'PathDetail'>): ReactElement {
  const router = useRouter();
  const kept = usePaths();
  const path = kept?.paths?.find(({ id }) => id === route.params.pathId);
  if (!kept || !path) {
    return (
      <Screen title="Path">
        {kept?.paths === null && <AwaitingLessons isPremium={kept.standing.isPremium} />}
        {kept?.paths && (
          <EmptyState title="This path isn't available" detail="Your progress and answers are kept." />
        )}
      </Screen>
    );
  }
  const { standing } = kept;
  return (
    <Screen title="Path" scroll={false}>
      <FlashList
        data={path.lessons}
        extraData={standing}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={
          <Stack gap="sm" style={[column, { paddingBottom: space.sm }]}>
            <Text preset="title">{path.title}</Text>
            <Text>{path.description}</Text>
            <PathProgress path={path} standing={standing} />
          </Stack>
        }
        renderItem={({ item: lesson, index }) => {
          const open = isLessonOpen(lesson, standing.isPremium);
          const done = standing.lessonsDone.includes(lesson.id);
          const marks = (
            <Inline>
              {done && <DoneMark />}
              {!open && <Icon glyph={Lock} colour="muted" size={18} />}
            </Inline>
          );
          return (
            <View style={column}>
              <Row
                title={lesson.title}
                detail={`Lesson ${index + 1}${open ? '' : ' · Locked'}`}
                trailing={done || !open ? marks : undefined}
                onPress={() => router.navigate(lessonRoute(lesson, standing), { lessonId: lesson.id })}
              />
            </View>
          );
        }}
      />
    </Screen>
  );
}
