import { getVariantKey } from '@mesura/core/diary/recents';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallow } from 'zustand/shallow';
import { ListGroupSlice } from '@/components/ListGroup';
import type { ResultRowData } from '../resultPages';
import { FoodResult, type FoodResultProps } from './FoodResult';

type ResultRowProps = Omit<FoodResultProps, 'result'> & { row: ResultRowData };

/** Every search builds new rows, so they are compared by value. */
const ResultRow = memo(
  function ResultRow({ row: { title, isFirst, isLast, result }, ...props }: ResultRowProps) {
    return (
      <ListGroupSlice title={title} isFirst={isFirst} isLast={isLast}>
        <FoodResult {...props} result={result} hideDivider={isFirst} />
      </ListGroupSlice>
    );
  },
  ({ row: previousRow, ...previous }, { row: nextRow, ...next }) =>
    shallow(previous, next) && JSON.stringify(previousRow) === JSON.stringify(nextRow),
);

type RecycledRowProps = Omit<ResultRowProps, 'row'> & { row?: ResultRowData };

/** Without a `row` it hides the last one, because updating a row costs less than mounting one. */
export function RecycledRow({ row, ...props }: RecycledRowProps) {
  const [lastRow, setLastRow] = useState(row);
  if (row && row !== lastRow) setLastRow(row);
  const mountedRow = row ?? lastRow;
  if (!mountedRow) return null;

  // The amount input of a selected row could keep the focus while hidden.
  const foodKey = getVariantKey(mountedRow.result.portion);
  if (!row && props.selection.items.some(({ key }) => key === foodKey)) return null;

  return (
    <View style={!row && styles.hidden}>
      <ResultRow {...props} row={mountedRow} />
    </View>
  );
}

const styles = StyleSheet.create({ hidden: { display: 'none' } });
