package customs

import (
	"bytes"
	"embed"
	"encoding/csv"
	"fmt"
	"strings"
)

//go:embed data
var dataFiles embed.FS

// mustReadTable returns the rows of an embedded CSV file, keyed by its header.
// The file is part of the binary, so an error in it is a programming error.
func mustReadTable(fileName string) []map[string]string {
	content, err := dataFiles.ReadFile("data/" + fileName)
	if err != nil {
		panic(err)
	}
	records, err := csv.NewReader(bytes.NewReader(content)).ReadAll()
	if err != nil {
		panic(fmt.Errorf("parse %s: %w", fileName, err))
	}
	header, rows := records[0], make([]map[string]string, len(records)-1)
	for rowIndex, record := range records[1:] {
		rows[rowIndex] = make(map[string]string, len(header))
		for columnIndex, column := range header {
			rows[rowIndex][column] = record[columnIndex]
		}
	}
	return rows
}

// splitPhrases splits a cell that lists phrases.
func splitPhrases(cell string) []string {
	return strings.FieldsFunc(cell, func(r rune) bool { return r == '|' })
}
