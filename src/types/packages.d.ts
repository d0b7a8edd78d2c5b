declare module 'currency-codes/data' {
  const table: { code: string; currency: string; digits: number }[];
  export default table;
}
