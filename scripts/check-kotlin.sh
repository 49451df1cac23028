#!/usr/bin/env bash
# Lints every Kotlin file, then compiles and tests the files that have no Android imports.
# Needs kotlinc, ktlint and java on PATH, and Debian's junit4 package.
set -euo pipefail
cd "$(dirname "$0")/.."

source_directory=modules/home-folders/android/src
package_name=app.foldlet.homefolders.domain
main_directory=$source_directory/main/java/${package_name//.//}
test_directory=$source_directory/test/java/${package_name//.//}
junit_classpath=/usr/share/java/junit4.jar:/usr/share/java/hamcrest.jar

output_directory=$(mktemp -d)
trap 'rm -rf "$output_directory"' EXIT

ktlint --relative "$source_directory/**/*.kt"

# The versions match the Android build, so that nothing newer compiles here.
kotlinc -Werror -language-version 2.1 -api-version 2.1 -Xjdk-release=8 \
  -classpath "$junit_classpath" -include-runtime -d "$output_directory/tests.jar" \
  "$main_directory" "$test_directory"

test_classes=()
for test_file in "$test_directory"/*Test.kt; do
  test_classes+=("$package_name.$(basename "$test_file" .kt)")
done
java -classpath "$output_directory/tests.jar:$source_directory/test/resources:$junit_classpath" \
  org.junit.runner.JUnitCore "${test_classes[@]}"
