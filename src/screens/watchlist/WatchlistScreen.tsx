import { useNavigation } from '@react-navigation/native';
import { useState, type ComponentProps, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { LinkButton } from '../../components/Button';
import { CardList, type CardListSection } from '../../components/CardList';
import {
  ChevronDownIcon,
  ChevronUpIcon,
  ClockIcon,
  FileUpIcon,
  LockIcon,
  ShieldCheckIcon,
} from '../../components/icons';
import { GlowingIcon, MessageView } from '../../components/MessageView';
import { TabScreen } from '../../components/Screen';
import { countDaysBetween } from '../../domain/calendarDate';
import { formatNearbyDate } from '../../domain/dateFormat';
import {
  filterWatchlist,
  groupIntoSections,
  type WatchlistFilter,
  type WatchlistItem,
  type WatchlistSection,
  type WatchlistSectionId,
} from '../../domain/watchlist';
import { useAppSelector } from '../../hooks/useStore';
import { selectToday, selectWatchlistItems } from '../../state/selectors';
import { colors } from '../../theme/colors';
import { metrics } from '../../theme/metrics';
import { FilterPills } from './FilterPills';
import { NoDebitsView } from './NoDebitsView';
import { ScoreCard } from './ScoreCard';
import { WatchlistRow } from './WatchlistRow';

const MAX_FRESH_STATEMENT_AGE_DAYS = 35;

const SECTION_TITLES: Record<WatchlistSectionId, string> = {
  needsLook: 'Needs a look',
  comingUp: 'Coming up',
  noSchedule: 'No pattern yet',
  vault: 'In the vault',
  disputed: 'Disputed',
  ended: 'Stopped or cancelled',
};

const EMPTY_FILTER_MESSAGES: Record<'flagged' | 'locked', ComponentProps<typeof MessageView>> = {
  flagged: {
    picture: <GlowingIcon icon={ShieldCheckIcon} color={colors.success} />,
    title: 'Nothing is flagged',
    message: 'Wagter checks again each time you import a statement.',
  },
  locked: {
    picture: <GlowingIcon icon={LockIcon} color={colors.gold} />,
    title: 'Nothing is locked yet',
    message: 'Swipe left on a debit you trust, or open it and tap Lock in vault.',
  },
};

export function WatchlistScreen(): ReactElement {
  const navigation = useNavigation();
  const items = useAppSelector(selectWatchlistItems);
  const today = useAppSelector(selectToday);
  const statementEndDate = useAppSelector((state) => state.snapshot.statementPeriod?.lastDate);
  const [filter, setFilter] = useState<WatchlistFilter>('all');
  const [isEndedExpanded, setIsEndedExpanded] = useState(false);

  const hasDebits = items.length > 0;
  const statementAgeDays = statementEndDate ? countDaysBetween(statementEndDate, today) : 0;
  const sections = groupIntoSections(filterWatchlist(items, filter));

  const toListSection = ({
    id,
    items: sectionItems,
  }: WatchlistSection): CardListSection<WatchlistItem> => {
    const section = { key: id, title: SECTION_TITLES[id], items: sectionItems };
    if (id !== 'ended') return section;
    const accessory = (
      <LinkButton
        label={isEndedExpanded ? 'Hide' : `Show ${sectionItems.length}`}
        icon={isEndedExpanded ? ChevronUpIcon : ChevronDownIcon}
        onPress={() => setIsEndedExpanded(!isEndedExpanded)}
      />
    );
    return { ...section, accessory, items: isEndedExpanded ? sectionItems : [] };
  };

  const header = (
    <>
      <ScoreCard />
      {hasDebits && statementAgeDays > MAX_FRESH_STATEMENT_AGE_DAYS && (
        <Banner
          icon={ClockIcon}
          color={colors.link}
          title={`Your statements are ${statementAgeDays} days old`}
          message="Import a newer one. A bank reverses a debit order for 60 days only."
        />
      )}
      {hasDebits && (
        <FilterPills items={items} selectedFilter={filter} onSelectFilter={setFilter} />
      )}
    </>
  );

  const footer = (
    <>
      {!hasDebits && <NoDebitsView hasStatements={statementEndDate !== undefined} />}
      {hasDebits && sections.length === 0 && filter !== 'all' && (
        <MessageView {...EMPTY_FILTER_MESSAGES[filter]} />
      )}
      {sections.some(({ id }) => id === 'comingUp') && (
        <AppText variant="caption" align="center">
          Swipe left on a debit you trust to lock it.
        </AppText>
      )}
    </>
  );

  return (
    <TabScreen
      title="Watchlist"
      subtitle={
        statementEndDate
          ? `Statements up to ${formatNearbyDate(statementEndDate, today)}`
          : 'No statements yet'
      }
      action={
        hasDebits && (
          <LinkButton
            label="Import"
            icon={FileUpIcon}
            onPress={() => navigation.navigate('Import')}
            style={styles.importButton}
          />
        )
      }
    >
      <CardList
        // A new statement starts the list at the top, where its flags are.
        key={statementEndDate}
        sections={sections.map(toListSection)}
        getItemKey={({ debit }) => debit.id}
        renderItem={(item) => <WatchlistRow {...item} />}
        header={header}
        footer={footer}
      />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  importButton: {
    paddingHorizontal: 16,
    borderRadius: metrics.pillRadius,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
});
