package config

import (
	"testing"

	"github.com/stretchr/testify/require"
)

func loadWith(name, value string) (Config, error) {
	return Load(map[string]string{"DATABASE_URL": "postgres://localhost/dapple", name: value})
}

func TestLoadRequiresDatabaseURL(t *testing.T) {
	_, err := Load(map[string]string{})

	require.ErrorContains(t, err, "DATABASE_URL")
}

func TestDefaultsNameNoOutsideHostOrProxy(t *testing.T) {
	config, err := loadWith("UNRELATED", "")

	require.NoError(t, err)
	require.Equal(t, "http://localhost:8080", config.PublicURL)
	require.Empty(t, config.WeatherURL)
	require.Empty(t, config.SMTPURL)
	require.Empty(t, config.TrustedProxies)
}

func TestLoadRemovesTrailingSlash(t *testing.T) {
	config, err := loadWith("PUBLIC_URL", "https://dapple.test/")

	require.NoError(t, err)
	require.Equal(t, "https://dapple.test", config.PublicURL)
}

func TestLoadTrimsListItems(t *testing.T) {
	config, err := loadWith("REGIONS", "berlin, heidelberg,")

	require.NoError(t, err)
	require.Equal(t, []string{"berlin", "heidelberg"}, config.Regions)
}

func TestLoadNamesTheInvalidVariable(t *testing.T) {
	for _, testCase := range [][2]string{
		{"PUBLIC_URL", "dapple.test"},
		{"PUBLIC_URL", "https://dapple.test/walks"},
		{"LISTEN_ADDRESS", "8080"},
		{"METRICS_ADDRESS", "9090"},
		{"WEATHER_URL", "http://localhost/v1/forecast"},
		{"WEATHER_URL", "http://localhost?apikey=secret"},
		{"WEATHER_URL", "ftp://localhost"},
		{"SMTP_URL", "smtp://localhost"}, // MAIL_FROM is missing.
		{"PLANNING_RATE_LIMIT_PER_MINUTE", "0"},
		{"PLANNING_RATE_LIMIT_PER_MINUTE", "many"},
		{"LOG_LEVEL", "verbose"},
		{"TRUSTED_PROXIES", "proxy"},
		{"ANDROID_CERT_FINGERPRINTS", "AB:CD"},
	} {
		_, err := loadWith(testCase[0], testCase[1])

		require.ErrorContains(t, err, testCase[0])
	}
}
