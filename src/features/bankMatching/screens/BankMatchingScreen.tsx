import { type ReactElement, useState } from 'react';
import type { Statement } from '../api';
import { StatementPicker } from '../components/StatementPicker';
import { StatementReport } from '../components/StatementReport';

/** The picker's copy of the file is deleted when the report replaces it. */
export function BankMatchingScreen(): ReactElement {
  const [statement, setStatement] = useState<Statement | null>(null);
  return statement ? (
    <StatementReport statement={statement} onClose={() => setStatement(null)} />
  ) : (
    <StatementPicker onParse={setStatement} />
  );
}
