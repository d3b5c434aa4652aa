species:
  - id: 303
    latin: Oxydendrum arboreum
    name: Sourwood
    other_names: [Sorrel tree, Lily-of-the-valley tree]
    states: AL FL GA IN KY LA MD MS NC OH PA SC TN VA WV
    frequency: common
    plant: {habit: tree, form: oval, height_ft: [25, 80], spread: 0.45, details: [crooked, drooping]}
    leaf: {type: simple, arrangement: alternate, persistence: deciduous, length_in: [3, 8], outline: [elliptic, oblong, lance], ratio: 2.8, margin: [fine, entire], tip: taper, base: wedge, veins: looping, stalk: 0.12, color: green, underside: [green, pale], autumn: red, details: glossy}
    flower: {color: [white, cream], type: urn, size_in: 0.27, cluster: panicle, petals: 5, posture: hanging}
    fruit: {type: capsule, color: [tan, gray, brown], size_in: 0.27, ratio: 1.8, cluster: panicle, posture: hanging, parts: 5}
    bark: {type: blocky, color: gray-brown, inner: orange, twig: red, relief: coarse}
    account:
      look_for: A leaning, deeply furrowed trunk and long glossy leaves, with fingerlike sprays of white bells or pale capsules at the branch tips.
      description: A full-sized tree in the heath family, whose trunk nearly always curves as it works toward a gap in the oak canopy. It blooms in midsummer, when it is loud with bees. It is among the first trees to color in fall, with ivory fruit clusters hanging against scarlet foliage.
      size: Usually 25 to 50 ft tall, reaching 80 ft in mountain coves, with a trunk about 1 ft thick.
      leaves: Alternate, thin and 3 to 8 in long, shaped like a peach leaf and very finely toothed. A few stiff hairs stand along the midrib beneath.
      flowers: White urns about ¼ in long, in one-sided rows on drooping, branched clusters up to 10 in long in June and July.
      fruit: Narrow five-parted capsules about ¼ in long that turn upward on the hanging stalks and remain into winter.
      bark: Thick and gray-brown, cut into chunky ridges, with rusty orange in the furrows.
      twigs: Red or olive and hairless, with tiny, half-sunken buds and none at the very tip.
      habitat: Well-drained acid slopes, ridges and bluffs with oaks and pines, to about 5,500 ft.
    similar:
      Nyssa sylvatica: Shorter leaves have smooth edges, and the fruit is fleshy and blue.
      Diospyros virginiana: Leaves are untoothed, and the blacker bark is cut into small squares.
      Prunus serotina: Has rusty fuzz along the midrib beneath and dark, flaky bark.
