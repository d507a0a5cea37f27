/* As wide as a large phone. The transform keeps sheets inside that width too. */
body {
  max-width: 430px;
  margin: 0 auto !important;
  transform: translateZ(0);
}

#root {
  flex-direction: column;
}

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
