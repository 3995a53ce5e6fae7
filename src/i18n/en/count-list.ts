export const countList = {
  search: "Find a title or number",
  scan: "Scan a title",
  notListed: "It isn’t on this list.",
  columns: { title: "Title", expected: "Expected", counted: "Counted" },
  field: "Copies counted: {{name}}",
  tick: "{{name}}: {{expected, number}} expected",
  progress: "{{checkedCount, number}} of {{totalCount, number}} checked",
  noMatch: {
    title: "No titles match",
    message: "Try fewer letters, or the edition number.",
    action: "Show all titles",
  },
};
