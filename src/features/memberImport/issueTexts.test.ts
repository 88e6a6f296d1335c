import document from '../../../server/openapi.json';
import texts from '../../i18n/en/memberImport.json';

test('every row error and warning of the server has a text', () => {
  const { RowError, RowWarning } = document.components.schemas;
  const codes = [...RowError.properties.code.enum, ...RowWarning.properties.code.enum];

  expect(Object.keys(texts.issue).sort()).toEqual(codes.sort());
});
