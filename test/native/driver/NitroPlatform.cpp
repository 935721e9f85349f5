// Nitro's platform layer, of which Nitro ships only Android and Apple versions.
#include <NitroModules/ThreadUtils.hpp>

namespace margelo::nitro {
namespace {

thread_local std::string currentThreadName;

}  // namespace

std::string ThreadUtils::getThreadName() { return currentThreadName; }

void ThreadUtils::setThreadName(const std::string& name) { currentThreadName = name; }

bool ThreadUtils::isUIThread() { return false; }

std::shared_ptr<Dispatcher> ThreadUtils::createUIThreadDispatcher() { return nullptr; }

}  // namespace margelo::nitro
