/* On a phone a covered screen keeps its size. At zero height, a list would mount every row. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

input {
  min-width: 0;
}

/* Stands in for the year wheel. */
select {
  border: 0 !important;
  font-size: 16px !important;
}
