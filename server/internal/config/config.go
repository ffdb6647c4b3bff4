// Package config reads the server's settings from the environment.
package config

import (
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/mail"
	"net/netip"
	"net/url"
	"reflect"
	"regexp"
	"strings"

	"github.com/caarlos0/env/v11"
)

var fingerprintPattern = regexp.MustCompile(`^[0-9A-F]{2}(:[0-9A-F]{2}){31}$`)

// Database holds the one setting that every command needs.
type Database struct {
	DatabaseURL string `env:"DATABASE_URL,notEmpty"`
}

// Config holds the settings of `dapple serve`. docs/deployment.md describes each one.
type Config struct {
	Database

	ListenAddress string `env:"LISTEN_ADDRESS" envDefault:":8080"`
	PublicURL     string `env:"PUBLIC_URL" envDefault:"http://localhost:8080"`
	WeatherURL    string `env:"WEATHER_URL"`
	SMTPURL       string `env:"SMTP_URL"`
	MailFrom      string `env:"MAIL_FROM"`

	PlanningRateLimitPerMinute int        `env:"PLANNING_RATE_LIMIT_PER_MINUTE" envDefault:"120"`
	SignInRateLimitPerHour     int        `env:"SIGN_IN_RATE_LIMIT_PER_HOUR" envDefault:"120"`
	MaxConnections             int        `env:"MAX_CONNECTIONS" envDefault:"20000"`
	TrustedProxies             []string   `env:"TRUSTED_PROXIES"`
	MetricsAddress             string     `env:"METRICS_ADDRESS"`
	LogLevel                   slog.Level `env:"LOG_LEVEL" envDefault:"info"`
	Regions                    []string   `env:"REGIONS"`

	AppleAppIDs             []string `env:"APPLE_APP_IDS"`
	AndroidPackageName      string   `env:"ANDROID_PACKAGE_NAME" envDefault:"app.dapple"`
	AndroidCertFingerprints []string `env:"ANDROID_CERT_FINGERPRINTS"`
}

// LoadDatabaseURL returns DATABASE_URL from the process environment.
func LoadDatabaseURL() (string, error) {
	database, err := env.ParseAs[Database]()
	return database.DatabaseURL, err
}

// Load parses and validates environment, a map from variable name to value.
func Load(environment map[string]string) (Config, error) {
	config, err := env.ParseAsWithOptions[Config](env.Options{Environment: environment})
	// The library names the struct field, which an operator does not know.
	if parseErr, ok := errors.AsType[env.ParseError](err); ok {
		field, _ := reflect.TypeFor[Config]().FieldByName(parseErr.Name)
		return Config{}, fmt.Errorf("parse %s: %w", field.Tag.Get("env"), parseErr.Err)
	}
	if err != nil {
		return Config{}, err
	}
	config.PublicURL = strings.TrimRight(config.PublicURL, "/")
	config.WeatherURL = strings.TrimRight(config.WeatherURL, "/")
	for _, list := range []*[]string{&config.TrustedProxies, &config.Regions, &config.AppleAppIDs, &config.AndroidCertFingerprints} {
		*list = trimItems(*list)
	}
	return config, config.validate()
}

// trimItems removes the spaces around items, and the empty item that a trailing comma leaves.
func trimItems(items []string) (trimmed []string) {
	for _, item := range items {
		if item = strings.TrimSpace(item); item != "" {
			trimmed = append(trimmed, item)
		}
	}
	return trimmed
}

func (c Config) validate() error {
	errs := []error{
		checkAddress("LISTEN_ADDRESS", c.ListenAddress),
		checkOrigin("PUBLIC_URL", c.PublicURL),
		checkPositive("PLANNING_RATE_LIMIT_PER_MINUTE", c.PlanningRateLimitPerMinute),
		checkPositive("SIGN_IN_RATE_LIMIT_PER_HOUR", c.SignInRateLimitPerHour),
		checkPositive("MAX_CONNECTIONS", c.MaxConnections),
	}
	if c.WeatherURL != "" {
		errs = append(errs, checkWeatherURL(c.WeatherURL))
	}
	if c.MetricsAddress != "" {
		errs = append(errs, checkAddress("METRICS_ADDRESS", c.MetricsAddress))
	}
	if c.SMTPURL != "" {
		if _, err := mail.ParseAddress(c.MailFrom); err != nil {
			errs = append(errs, fmt.Errorf("MAIL_FROM must be an email address when SMTP_URL is set, got %q", c.MailFrom))
		}
	}
	for _, proxy := range c.TrustedProxies {
		_, prefixErr := netip.ParsePrefix(proxy)
		if _, addressErr := netip.ParseAddr(proxy); addressErr != nil && prefixErr != nil {
			errs = append(errs, fmt.Errorf("TRUSTED_PROXIES must list IP addresses or CIDR prefixes, got %q", proxy))
		}
	}
	for _, fingerprint := range c.AndroidCertFingerprints {
		if !fingerprintPattern.MatchString(fingerprint) {
			errs = append(errs, fmt.Errorf("ANDROID_CERT_FINGERPRINTS must list SHA-256 fingerprints as keytool prints them (AB:CD:…), got %q", fingerprint))
		}
	}
	return errors.Join(errs...)
}

func checkAddress(name, value string) error {
	if _, _, err := net.SplitHostPort(value); err != nil {
		return fmt.Errorf("%s must have the form [host]:port, got %q", name, value)
	}
	return nil
}

// parseBaseURL accepts an http or https URL to which a path can be appended.
func parseBaseURL(value string) (*url.URL, bool) {
	parsed, err := url.Parse(value)
	return parsed, err == nil && (parsed.Scheme == "http" || parsed.Scheme == "https") && parsed.Host != "" && !strings.ContainsAny(value, "?#")
}

// checkOrigin refuses a path, because the pages and the app-link files are served from the root of the host.
func checkOrigin(name, value string) error {
	if parsed, isValid := parseBaseURL(value); !isValid || parsed.Path != "" {
		return fmt.Errorf("%s must be an http or https origin with no path, got %q", name, value)
	}
	return nil
}

// checkWeatherURL does not quote value, which can hold a password or an API key.
func checkWeatherURL(value string) error {
	if parsed, isValid := parseBaseURL(value); !isValid || strings.HasSuffix(parsed.Path, "/v1/forecast") {
		return errors.New("WEATHER_URL must be an http or https URL with no query and without /v1/forecast, which the server appends")
	}
	return nil
}

func checkPositive(name string, value int) error {
	if value < 1 {
		return fmt.Errorf("%s must be at least 1, got %d", name, value)
	}
	return nil
}
