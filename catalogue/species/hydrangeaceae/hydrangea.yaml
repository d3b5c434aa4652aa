shared:
  leaf: {arrangement: opposite, persistence: deciduous}
  fruit: {type: capsule, color: [brown, tan], size_in: 0.1, details: [ribbed, horned]}
species:
  - id: 526
    latin: Hydrangea arborescens
    name: Wild hydrangea
    other_names: [Smooth hydrangea, Sevenbark]
    states: AL AR DC DE FL GA IL IN KS KY LA MD MO MS NC NJ NY OH OK PA SC TN VA WV
    frequency: common
    caution:
      poison: The leaves and flower buds are poisonous to people and pets.
    plant: {habit: shrub, form: mound, height_ft: [3, 10], spread: 1.2}
    leaf: {type: simple, length_in: [3, 7], outline: [ovate, heart, elliptic], ratio: 1.45, margin: [toothed, coarse], tip: [taper, acute], base: round, stalk: 0.45, color: green, underside: [green, pale, hairy], autumn: yellow}
    flower: {color: [white, cream], type: star, size_in: 0.2, cluster: flat, petals: 5, details: long-stamens}
    fruit: {cluster: flat}
    bark: {type: peeling, color: tan, inner: cinnamon, twig: tan}
    account:
      look_for: Flat, fuzzy white flower heads with a few showy florets at the rim, above large paired leaves on a shady bank.
      description: A weak-stemmed, sparingly branched shrub that leans out from road cuts and creek bluffs. The snowball hydrangeas of gardens include forms of it in which every floret is the showy, sterile kind.
      size: Usually 3 to 6 ft tall, sometimes 10 ft, in loose clumps.
      leaves: Opposite, thin and long-stalked, 3 to 7 in long, egg- to heart-shaped, with sharp, even teeth.
      flowers: Tiny and creamy, in clusters 2 to 6 in across from late May to July. The larger three- or four-parted outer florets may be missing.
      fruit: Ribbed, two-horned cups under ⅛ in long, in brown heads that last all winter.
      bark: Tan, peeling in thin layers of different shades.
      twigs: Light brown and easily bent, with a wide white pith.
      habitat: Moist rocky slopes, ravines, seeps and stream banks in hardwood forest.
    similar:
      Viburnum lantanoides: Blooms in spring, and has rounder leaves, rusty buds and red to black berries.
      Viburnum dentatum: Has smaller, straight-veined leaves, tight bark and blue berries.
      Hydrangea quercifolia: Leaves are deeply lobed, and the flower clusters are cone-shaped.
  - id: 527
    latin: Hydrangea quercifolia
    name: Oakleaf hydrangea
    other_names: [Graybeard]
    states: AL FL GA LA MS SC TN
    frequency: common
    caution:
      poison: Foliage and buds are toxic if swallowed.
    plant: {habit: shrub, form: bushy, height_ft: [4, 12], spread: 1.2}
    leaf: {type: pinnate-lobed, length_in: [4, 12], outline: [ovate, round], ratio: 1.15, margin: [toothed, coarse, fine], base: flat, stalk: 0.35, lobes: [3, 7], lobe_tip: pointed, sinus: 0.45, color: dark, underside: [white-felt, hairy], autumn: wine}
    flower: {color: [white, cream, pink], type: open, size_in: 1.2, cluster: panicle, petals: 4}
    fruit: {cluster: panicle}
    bark: {type: peeling, color: cinnamon, inner: tan, twig: orange, details: curls}
    account:
      look_for: Big paired leaves lobed like a red oak's, with long cones of white flowers and peeling cinnamon stems.
      description: A bold, coarse shrub that hangs from shaded bluffs across the middle South, above all in Alabama, where it is the state wildflower. It spreads by suckers and is planted far beyond its range.
      size: From 4 to 12 ft tall and at least as wide.
      leaves: Opposite, 4 to 12 in long, usually with five toothed lobes and a whitish felt beneath. They turn burgundy and hang on into December.
      flowers: In clusters up to 1 ft long from May to July. The showy four-parted florets age to rose, then to papery tan.
      fruit: Minute urn-shaped capsules, hidden among the dried florets in fall.
      bark: Shedding in ragged orange-brown curls.
      twigs: Stout and covered in rusty wool.
      habitat: Ravines, river bluffs and rich wooded slopes, often over limestone.
    similar:
      Hydrangea arborescens: Has unlobed leaves and flat flower clusters.
      Viburnum acerifolium: Its smaller leaves have three maplelike lobes, and it bears black berries.
