species:
  - id: 973
    latin: Suriana maritima
    name: Bay cedar
    states: FL
    frequency: occasional
    plant: {habit: [shrub, tree], form: bushy, height_ft: [3, 20], spread: 1.2, density: dense}
    leaf: {type: simple, arrangement: [alternate, whorled], persistence: evergreen, length_in: [0.5, 1.5], outline: [oblanceolate, linear], ratio: 5.5, margin: entire, tip: [round, acute], base: wedge, veins: faint, stalk: 0, color: gray-green, underside: hairy, scent: faint, details: [clustered, fleshy]}
    flower: {color: yellow, type: open, size_in: 0.5, petals: 5}
    fruit: {type: nutlets, color: [brown], size_in: 0.17, parts: 5, details: [calyx, hairy]}
    bark: {type: shaggy, color: dark-brown, twig: gray}
    account:
      look_for: Soft, upturned tufts of small, downy, paddle-shaped leaves on a dense bush at the back of a beach.
      description: A shrub of tropical shores around the world, spread by seeds that float for months. It resembles a conifer from a distance and has a slight cedarlike fragrance. Old plants on rocky coasts become gnarled miniature trees.
      size: Usually 3 to 8 ft tall, seldom 20 ft.
      leaves: Alternate but closely crowded, slightly fleshy and ½ to 1½ in long, grayish or yellowish green.
      flowers: Yellow and ½ in wide, nestled among the leaves through the year. The five petals fall within a day.
      fruit: Five hairy nutlets, each under ¼ in long, held in a cup of pointed sepals.
      bark: Dark brown, rough and flaking in strips.
      twigs: Gray-velvety and knobby with old leaf scars.
      habitat: Dunes, beach ridges and rocky shores of central and southern Florida.
    similar:
      Borrichia frutescens: Has larger, opposite leaves and yellow daisy heads.
      Lycium carolinianum: Has hairless, succulent leaves, thorny twigs and red berries.
