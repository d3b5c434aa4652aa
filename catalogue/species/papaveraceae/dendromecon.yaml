species:
  - id: 639
    latin: Dendromecon rigida
    name: Bush poppy
    other_names: [Tree poppy]
    states: CA
    frequency: common
    plant: {habit: shrub, form: open, height_ft: [3, 10], spread: 0.9}
    leaf: {type: simple, arrangement: alternate, persistence: evergreen, length_in: [1, 4], outline: [lance, oblong], ratio: 4.8, margin: [entire, fine], tip: [acute, taper], base: wedge, stalk: 0.05, color: blue-green, underside: pale}
    flower: {color: yellow, type: open, size_in: 2, petals: 4, eye: orange}
    fruit: {type: pod, also: dry, color: [tan, green], size_in: 3, ratio: 16, details: [curved, plump]}
    bark: {type: fibrous, color: light-gray, twig: tan}
    account:
      look_for: Satiny yellow four-petaled poppies on a woody bush with stiff, blue-gray, willowlike leaves.
      description: A true shrub in a family of wildflowers. Ants bury its seeds, which sprout after fire, so it can color entire slopes for several years following a burn before longer-lived chaparral crowds it out.
      size: From 3 to 10 ft tall, upright and rather open.
      leaves: Alternate, leathery and 1 to 4 in long, often twisted to stand on edge. The margins look smooth but feel rough with minute teeth.
      flowers: Solitary at the branch tips, 1 to 3 in wide, with many orange-yellow stamens, mainly from March to June.
      fruit: A thin, curved capsule 2 to 4 in long that springs open from the bottom.
      bark: Pale gray to yellowish, shredding on older stems.
      twigs: Rigid, hairless and straw-colored.
      habitat: Dry slopes, washes and road cuts in the Coast Ranges, Sierra foothills and southern mountains, below 6,000 ft.
    similar:
      Fremontodendron californicum: Has fuzzy, lobed leaves and five-parted flowers.
      Eriodictyon californicum: Its narrow leaves are dark and sticky, and its flowers lavender.
