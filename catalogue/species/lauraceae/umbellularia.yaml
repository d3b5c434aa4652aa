species:
  - id: 579
    latin: Umbellularia californica
    name: California bay
    other_names: [California laurel, Oregon myrtle, Myrtlewood, Pepperwood, Bay laurel]
    states: CA OR
    frequency: common
    caution:
      irritant: The leaf oil irritates some people's skin, and breathing it deeply can bring on a sharp headache.
    plant: {habit: [tree, shrub], form: round, height_ft: [10, 100], spread: 0.85, bare_trunk: 0.2, stems: 3, density: dense}
    leaf: {type: simple, arrangement: alternate, persistence: evergreen, length_in: [1.25, 5], outline: [lance, oblong, elliptic], ratio: 3.7, margin: entire, tip: [acute, taper], base: wedge, veins: looping, stalk: 0.07, color: dark, underside: [green, pale], scent: strong, details: glossy}
    flower: {color: [yellow, cream, yellow-green], type: star, size_in: 0.25, cluster: umbel, petals: 6, count: 8}
    fruit: {type: berry, also: nut, color: [purple, yellow-green, green], size_in: 1, ratio: 1.2, count: 2, details: [stalked, cupped]}
    bark: {type: scaly, color: gray-brown, twig: green, relief: fine}
    account:
      look_for: Narrow, glossy evergreen leaves whose powerful, peppery scent hangs in the air along the trail.
      description: A dense, dark tree that usually rises in several trunks from a swollen base. Fallen trunks send up rows of new stems, and little grows in the deep shade beneath. On windy bluffs and serpentine ridges it shrinks to a shrub. Its figured timber is sold in Oregon as myrtlewood. Its foliage is the chief carrier of sudden oak death.
      size: Usually 20 to 70 ft tall, reaching 100 ft on northern river flats, but only about 10 ft in dry chaparral.
      leaves: Alternate, leathery and untoothed, 1¼ to 5 in long, with a yellowish midrib and slightly thickened edges, dull and lighter beneath. Old ones turn yellow and drop a few at a time.
      flowers: Small and pale yellow, 6 to 10 in a stalked, rounded cluster, from December to April.
      fruit: Like a miniature avocado 1 in long, turning from green to purple in fall, with one large, thin-shelled stone.
      bark: Smooth and gray when young, later brown, thinly scaly and often mossy.
      twigs: Slender, hairless and green for several years, with naked buds and small, raised leaf scars.
      habitat: Canyons, stream banks, redwood forest and shaded oak woodland, below about 5,000 ft.
    similar:
      Morella californica: Leaves have scattered teeth and only a faint scent.
      Chrysolepis chrysophylla: Leaves are golden beneath, and the fruit is a spiny bur.
      Heteromeles arbutifolia: Has saw-toothed, unscented leaves and bunches of red berries.
