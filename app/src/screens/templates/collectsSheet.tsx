import {
  ALL_TOPICS,
  ASSESSMENT_PLAN_KINDS,
  isBroadTopic,
  layoutSchema,
  topicKinds,
  understandSection,
  type TemplateSection,
  type Topic,
} from '@chartwren/core';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/chip';
import { Check } from '../../components/icons';
import { Column, Row } from '../../components/layout';
import { PushButton } from '../../components/pushButton';
import { GroupHeading } from '../../components/sectionHeading';
import { Sheet } from '../../components/sheet';
import { SPACE } from '../../constants/tokens';
import { describeReading } from './readingWords';
import { StyleSheet } from 'react-native';

const GROUPS = ['told', 'found', 'decided'] as const;

const BROAD_FIRST = [
  ...ALL_TOPICS.filter(isBroadTopic),
  ...ALL_TOPICS.filter((topic) => !isBroadTopic(topic)),
];

function groupOf(topic: Topic): (typeof GROUPS)[number] {
  const [kind = 'story'] = topicKinds(topic);
  if (ASSESSMENT_PLAN_KINDS.includes(kind)) return 'decided';
  return kind === 'exam' || kind === 'result' ? 'found' : 'told';
}

interface ChipsProps<Value> {
  title: string;
  options: Value[];
  chosen: Value[];
  nameOf: (value: Value) => string;
  onPress: (value: Value) => void;
}

function Chips<Value extends string>({
  title,
  options,
  chosen,
  nameOf,
  onPress,
}: ChipsProps<Value>) {
  return (
    <Column>
      <GroupHeading title={title} />
      <Row wrap gap={SPACE.sm} style={styles.chips}>
        {options.map((option) => (
          <Chip
            key={option}
            text={nameOf(option)}
            icon={chosen.includes(option) ? Check : undefined}
            selected={chosen.includes(option)}
            onPress={() => onPress(option)}
          />
        ))}
      </Row>
    </Column>
  );
}

interface Props {
  name: string;
  section: TemplateSection;
  onChange: (override: TemplateSection['override']) => void;
  onClose: () => void;
}

/** Lets the clinician overrule what a section's wording was taken to mean. */
export function CollectsSheet({ name, section, onChange, onClose }: Props) {
  const { t } = useTranslation();
  const reading = understandSection(section);
  const { topics, layout } = reading;
  const toggled = (topic: Topic) =>
    topics.includes(topic)
      ? topics.filter((other) => other !== topic)
      : [...topics, topic];

  return (
    <Sheet
      title={name}
      caption={describeReading(reading)}
      onClose={onClose}
      footer={
        <>
          {section.override && (
            <PushButton
              small
              kind="text"
              text={t('templates.section.reset')}
              onPress={() => onChange(undefined)}
            />
          )}
          <PushButton text={t('common.done')} onPress={onClose} />
        </>
      }>
      <Chips
        title={t('templates.section.layout')}
        options={layoutSchema.options}
        chosen={[layout]}
        nameOf={(option) => t(`templates.layouts.${option}`)}
        onPress={(option) => onChange({ ...section.override, layout: option })}
      />
      {layout !== 'fixed' &&
        GROUPS.map((group) => (
          <Chips
            key={group}
            title={t(`templates.section.groups.${group}`)}
            options={BROAD_FIRST.filter((topic) => groupOf(topic) === group)}
            chosen={topics}
            nameOf={(topic) => t(`templates.topics.${topic}`)}
            onPress={(topic) =>
              onChange({ ...section.override, topics: toggled(topic) })
            }
          />
        ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({ chips: { rowGap: 0 } });
