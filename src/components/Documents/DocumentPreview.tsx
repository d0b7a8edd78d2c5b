import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useGradualCount } from '../../hooks/gradually';
import type { Block, OutgoingDocument } from '../../rules/documents/model';
import { theme } from '../../theme';
import Columns from '../ui/Columns';
import Divider from '../ui/Divider';
import LineChart from '../ui/LineChart';
import Typography from '../ui/Typography';
import PreviewPrices from './PreviewPrices';

const BLOCKS_AT_ONCE = 8;

function Caption({ text }: { text: string }): ReactElement {
  return <Typography variant="badge">{text}</Typography>;
}

function contentOf(block: Block): ReactElement {
  switch (block.kind) {
    case 'heading':
      return (
        <View style={styles.heading}>
          <Divider />
          <Typography variant="subtitle" level={3}>
            {block.text}
          </Typography>
        </View>
      );
    case 'paragraph':
      return (
        <View accessible>
          {block.caption !== undefined && <Caption text={block.caption} />}
          <Typography tone={block.tone}>{block.text}</Typography>
        </View>
      );
    case 'facts':
      return (
        <Columns>
          {block.facts.map(({ label, value, caption, tone }) => (
            <View key={label} accessible>
              <Caption text={label} />
              <Typography variant="strong" tone={tone}>
                {value}
              </Typography>
              {caption !== undefined && (
                <Typography variant="meta">{caption}</Typography>
              )}
            </View>
          ))}
        </Columns>
      );
    case 'parties':
      return (
        <Columns minWidth={150}>
          {block.parties.map(({ caption, lines: [name, ...rest] }) => (
            <View key={caption} accessible>
              <Caption text={caption} />
              <Typography variant="strong">{name}</Typography>
              {rest.length > 0 && (
                <Typography variant="secondary">{rest.join('\n')}</Typography>
              )}
            </View>
          ))}
        </Columns>
      );
    case 'prices':
      return (
        <>
          <Divider />
          <PreviewPrices {...block} />
        </>
      );
    case 'chart':
      return <LineChart chart={block.chart} />;
  }
}

const PreviewBlock = memo(({ block }: { block: Block }) => contentOf(block));

/** Everything that the PDF and the text say, set for a phone's width. */
function DocumentPreview({
  document: { letterhead, title, blocks },
}: {
  document: OutgoingDocument;
}): ReactElement {
  const count = useGradualCount(blocks.length, BLOCKS_AT_ONCE);
  return (
    <View role="group" aria-label="Preview" style={styles.paper}>
      <View accessible style={styles.letterhead}>
        <Typography variant="rowTitle">{letterhead.name}</Typography>
        <Typography variant="meta">{letterhead.lines.join('\n')}</Typography>
      </View>
      <Typography variant="title" level={2}>
        {title}
      </Typography>
      {blocks.slice(0, count).map((block, index) => (
        <PreviewBlock key={index} block={block} />
      ))}
    </View>
  );
}

export default memo(DocumentPreview);

const styles = StyleSheet.create({
  paper: {
    gap: theme.space.md,
    padding: theme.space.lg,
    borderWidth: 1,
    borderColor: theme.colors.border,
    backgroundColor: theme.colors.surface,
    boxShadow: theme.shadow,
  },
  letterhead: {
    gap: 2,
    paddingBottom: theme.space.sm,
    borderBottomWidth: 2,
    borderBottomColor: theme.colors.accent,
  },
  heading: { gap: theme.space.md },
});
