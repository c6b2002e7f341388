# The flows need an installed build that reaches `npm run dev` with its sample data.
flows:
  - '*'
