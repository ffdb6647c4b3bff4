package places

import (
	"slices"
	"strings"
)

// Each group lists interchangeable words, the full form first.
var (
	streetTypeGroups = splitGroups(`street st str; strasse str; avenue ave av; road rd; lane ln; drive dr; place pl; platz pl;
		square sq; boulevard blvd bd; court ct; terrace ter terr; crescent cres; gardens gdns; grove gr; parkway pkwy;
		highway hwy; circle cir; close cl; park pk; bridge br; row; way; weg; allee; gasse; damm; ufer; brucke bruecke br;
		chaussee; straat str; gatan; calle; avenida avda av; plaza pza; piazza pza; chemin ch; impasse imp; route rte`)
	modifierGroups = splitGroups(`saint st; sainte ste; sankt st; mount mt; doctor dr; doktor dr; and und; centre center ctr;
		theatre theater; station stn; bahnhof bhf; hauptbahnhof hbf; north n; south s; east e; west w; northeast ne;
		northwest nw; southeast se; southwest sw; 1st first; 2nd second; 3rd third; 4th fourth; 5th fifth; 6th sixth;
		7th seventh; 8th eighth; 9th ninth; 10th tenth; 11th eleventh; 12th twelfth`)

	streetTypeSynonyms = indexSynonyms(streetTypeGroups)
	synonyms           = indexSynonyms(slices.Concat(streetTypeGroups, modifierGroups))

	// compoundSuffixes are the street types that are written as part of the name, as in "Torstraße".
	compoundSuffixes = []string{"strasse", "str", "platz", "weg", "allee", "gasse", "damm", "ufer", "brucke", "bruecke", "straat", "gatan"}
)

func splitGroups(text string) (groups [][]string) {
	for group := range strings.SplitSeq(text, ";") {
		groups = append(groups, strings.Fields(group))
	}
	return groups
}

// indexSynonyms maps each word to the members of all its groups: "st" to those of "street" and of "saint".
func indexSynonyms(groups [][]string) map[string][]string {
	index := map[string][]string{}
	for _, group := range groups {
		for _, word := range group {
			index[word] = append(index[word], group...)
		}
	}
	return index
}

// spelling is a way to write wordCount consecutive words of a name, starting at firstWord.
type spelling struct {
	term                 string
	firstWord, wordCount int
}

// splitWords separates compound street names, so that "Torstraße" and "Tor Straße" have the same words.
func splitWords(tokens []string) (words []string) {
	const minStemLength = 3
	for _, token := range tokens {
		index := slices.IndexFunc(compoundSuffixes, func(suffix string) bool {
			return strings.HasSuffix(token, suffix) && len(token) >= len(suffix)+minStemLength
		})
		if index < 0 {
			words = append(words, token)
		} else {
			words = append(words, strings.TrimSuffix(token, compoundSuffixes[index]), compoundSuffixes[index])
		}
	}
	return words
}

// listSpellings returns every token that a user might type for a part of name, and the number of words in name.
// Expanding names this way leaves a query with nothing to do but fold its case and accents.
func listSpellings(name string) (spellings []spelling, wordCount int) {
	words := splitWords(tokenize(name))
	spellings = appendSpellings(nil, words)
	if transliterated := splitWords(tokenizeTransliterated(name)); len(transliterated) == len(words) && !slices.Equal(transliterated, words) {
		spellings = appendSpellings(spellings, transliterated)
	}
	return spellings, len(words)
}

func appendSpellings(spellings []spelling, words []string) []spelling {
	for index, word := range words {
		spellings = append(spellings, spelling{word, index, 1})
		for _, synonym := range synonyms[word] {
			spellings = append(spellings, spelling{synonym, index, 1})
		}
		if index > 0 && !startsWithDigit(words[index-1]) {
			for _, streetType := range streetTypeSynonyms[word] {
				spellings = append(spellings, spelling{words[index-1] + streetType, index - 1, 2})
			}
		}
	}
	return spellings
}

// listTerms returns the distinct spellings of texts, sorted.
func listTerms(texts ...string) (terms []string) {
	for _, text := range texts {
		spellings, _ := listSpellings(text)
		for _, current := range spellings {
			terms = append(terms, current.term)
		}
	}
	slices.Sort(terms)
	return slices.Compact(terms)
}

// createStreetKey gives the same key to a street however its name is abbreviated or joined.
func createStreetKey(street string) string {
	var key strings.Builder
	for _, word := range splitWords(tokenize(street)) {
		if word == "strasse" {
			word = "street" // Both are abbreviated "str", so all three need one form.
		}
		if group := synonyms[word]; group != nil {
			word = group[0]
		}
		key.WriteString(word)
	}
	return key.String()
}
