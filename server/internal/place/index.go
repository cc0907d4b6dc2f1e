// Package place searches the bundled list of cities and postcodes.
package place

// Index holds the list in memory.
type Index struct{}

// LoadIndex reads the bundled list.
func LoadIndex() (*Index, error) { return &Index{}, nil }
