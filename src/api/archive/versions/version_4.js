// The keys for search and for duplicate links changed. Every migration derives
// them again.
export default [];
