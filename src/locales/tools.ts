export const toolsStrings = {
  measure: 'Measure',
  write: 'Write',
  dataSheet: {title: 'Data sheet', description: 'Tally now, assign later'},
  fluency: {title: 'Fluency Counter', description: '%SLD with a recording'},
  mlu: {title: 'MLU Calculator', description: 'Morphemes and norms'},
  ddk: {title: 'DDK Calculator', description: 'AMR and SMR rates'},
  soapNote: {title: 'SOAP note', description: 'Worded from your session data'},
  homeProgram: {title: 'Home program', description: 'Practice for families'},
  goalBank: {title: 'Goal Bank', description: 'Templates for every domain'},
};
