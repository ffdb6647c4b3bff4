package places

import (
	"regexp"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"dapple.app/server/internal/region"
)

func TestTokenize(t *testing.T) {
	for text, expected := range map[string][]string{
		"Torstraße 12a, Berlin": {"torstrasse", "12a", "berlin"},
		"TORSTR.12":             {"torstr", "12"},
		"12Main St":             {"12", "main", "st"},
		"St Mary’s Café":        {"st", "marys", "cafe"},
		"Rue de l'Église":       {"rue", "de", "l", "eglise"},
		"NW 23rd Ave":           {"nw", "23rd", "ave"},
		"Łódź":                  {"lodz"},
		"Тверская улица":        {"тверская", "улица"},
		" ,\x00'\\:*! ":         nil,
	} {
		assert.Equal(t, expected, tokenize(text), text)
	}
}

func TestStreetKeyIgnoresAbbreviationAndSpacing(t *testing.T) {
	for _, spelling := range []string{"Torstr.", "Tor Straße", "TOR-STRASSE"} {
		assert.Equal(t, createStreetKey("Torstraße"), createStreetKey(spelling), spelling)
	}
}

func TestParseNumberRange(t *testing.T) {
	for text, expected := range map[string][2]int{"12": {12, 12}, "12 a": {12, 12}, "12-16": {12, 16}, "12/3": {12, 12}, "A": {0, 0}} {
		minNumber, maxNumber := parseNumberRange(text)
		assert.Equal(t, expected, [2]int{minNumber, maxNumber}, text)
	}
}

func TestHouseNumberPositionFollowsTheStreetsLanguage(t *testing.T) {
	assert.Equal(t, "12 Main Street", Place{Kind: region.PlaceAddress, Street: "Main Street", HouseNumber: "12"}.FormatTitle())
	assert.Equal(t, "Torstraße 12", Place{Kind: region.PlaceAddress, Street: "Torstraße", HouseNumber: "12"}.FormatTitle())
}

// drawTypo applies one insertion, deletion, substitution or swap to word, which has at least two characters.
func drawTypo(t *rapid.T, word []rune) []rune {
	edited := slices.Clone(word)
	index := rapid.IntRange(0, len(word)-2).Draw(t, "index")
	letter := rapid.RuneFrom([]rune("abcdefghijklmnopqrstuvwxyz")).Draw(t, "letter")
	switch rapid.IntRange(0, 3).Draw(t, "edit") {
	case 0:
		return slices.Insert(edited, index, letter)
	case 1:
		return slices.Delete(edited, index, index+1)
	case 2:
		edited[index] = letter
	default:
		edited[index], edited[index+1] = edited[index+1], edited[index]
	}
	return edited
}

func TestAnySingleEditIsWithinOneEdit(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		word := []rune(rapid.StringMatching(`[a-cя]{2,8}`).Draw(t, "word"))
		require.True(t, isWithinOneEdit(word, drawTypo(t, word)))
	})
}

func TestTwoEditsAreNotWithinOneEdit(t *testing.T) {
	for _, other := range []string{"ma", "mane", "amni", "mainly"} {
		assert.False(t, isWithinOneEdit([]rune("main"), []rune(other)), other)
	}
}

// Words are placed inside a tsquery unescaped, so they must never hold a quote or a backslash.
func FuzzParseQueries(f *testing.F) {
	for _, seed := range []string{"12 Main St", "Torstr. 12-14 a", "a' | 'b\\", "\x00\xff", "1 2 3 a b"} {
		f.Add(seed)
	}
	wordPattern := regexp.MustCompile(`^[\pL\pM\d/-]{1,65}$`)
	f.Fuzz(func(t *testing.T, text string) {
		queries := parseQueries(tokenizeQuery(text))
		require.LessOrEqual(t, len(queries), 3)
		for _, parsed := range queries {
			require.NotEmpty(t, parsed.words)
			for _, word := range parsed.words {
				require.Regexp(t, wordPattern, word)
			}
		}
	})
}
