package places

import (
	"regexp"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

// maxTokenLength bounds a token in characters, well below PostgreSQL's limit for a lexeme.
const maxTokenLength = 64

var (
	// letterReplacer handles the letters that Unicode does not decompose, and joins the parts around an apostrophe.
	letterReplacer = strings.NewReplacer(
		"ß", "ss", "æ", "ae", "œ", "oe", "ø", "o", "ł", "l", "đ", "d", "ð", "d", "þ", "th", "ı", "i", "ς", "σ",
		"'s", "s", "’s", "s", "&", " and ", "–", "-",
	)
	umlautReplacer = strings.NewReplacer("ä", "ae", "ö", "oe", "ü", "ue", "å", "aa", "ø", "oe")

	// tokenPattern matches an ordinal (5th), a house number (12, 12a, 12-14, 12/1) or a word.
	tokenPattern = regexp.MustCompile(`\d+(?:st|nd|rd|th)\b|\d+[a-z]? ?[/-] ?\d+[a-z]?\b|\d+[a-z]\b|\d+|[\pL\pM]+`)
)

// tokenize folds case and accents and splits text at punctuation and between words and numbers.
func tokenize(text string) []string {
	folded := strings.Map(func(character rune) rune {
		if unicode.Is(unicode.Mn, character) {
			return -1
		}
		return character
	}, letterReplacer.Replace(strings.ToLower(norm.NFKD.String(text))))
	tokens := tokenPattern.FindAllString(folded, -1)
	for index, token := range tokens {
		characters := []rune(strings.ReplaceAll(token, " ", ""))
		tokens[index] = string(characters[:min(len(characters), maxTokenLength)])
	}
	return tokens
}

// tokenizeTransliterated is tokenize with umlauts written out, as in "Mueller".
func tokenizeTransliterated(text string) []string {
	return tokenize(umlautReplacer.Replace(strings.ToLower(text)))
}

func startsWithDigit(token string) bool { return token[0] >= '0' && token[0] <= '9' }
