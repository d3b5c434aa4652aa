shared:
  leaf: {type: simple, arrangement: alternate, persistence: deciduous, base: wedge, veins: straight, autumn: yellow}
  flower: {type: open, size_in: 0.35, cluster: raceme, petals: 5, details: long-stamens}
  fruit: {type: capsule, color: [brown, gray], cluster: raceme, parts: 3}
species:
  - id: 193
    latin: Clethra acuminata
    name: Mountain pepperbush
    other_names: [Cinnamon clethra, Mountain sweetpepperbush, Cinnamonbark]
    states: AL GA KY NC PA SC TN VA WV
    frequency: occasional
    plant: {habit: [shrub, tree], form: upright, height_ft: [8, 20], spread: 0.7, stems: 4}
    leaf: {length_in: [3, 8], outline: [elliptic, oblong, ovate], ratio: 2.2, margin: [fine, toothed], tip: taper, stalk: 0.17, color: green, underside: [hairy, pale], details: clustered}
    flower: {color: white}
    fruit: {size_in: 0.2, ratio: 1.2, details: [hairy, beaked]}
    bark: {type: peeling, color: red-brown, inner: cinnamon, twig: brown}
    account:
      look_for: Cinnamon bark peeling in thin strips, and large long-pointed leaves gathered below spikes of white flowers or dry capsules.
      description: A lanky shrub of the southern Appalachians, often rising through a tangle of rhododendron. It blooms in high summer when little else in the shaded understory does, and its polished stems stand out in winter.
      size: Usually 8 to 15 ft tall, sometimes a slender 20 ft tree.
      leaves: Alternate but crowded toward the branch ends, 3 to 8 in long, widest near the middle and finely toothed. The underside is paler and often downy.
      flowers: White, five-petaled and about ⅓ in long, in narrow, outstretched clusters 3 to 8 in long during July and August.
      fruit: A hairy, nodding, three-parted capsule under ¼ in long, remaining in rows until the next summer.
      bark: Red-brown, shedding in papery flakes to show a smooth, brighter layer.
      twigs: Light brown and felted near the tip, with a silky, pointed end bud.
      habitat: Moist, rocky, acid woods and stream ravines, mostly between 1,500 and 5,000 ft.
    similar:
      Clethra alnifolia: A lowland shrub with blunter leaves under 4 in long, widest above the middle.
      Oxydendrum arboreum: A tree with deeply furrowed bark and branching sprays of urn-shaped flowers.
  - id: 194
    latin: Clethra alnifolia
    name: Sweet pepperbush
    other_names: [Summersweet, Coastal sweetpepperbush]
    synonyms: [Clethra tomentosa]
    states: AL CT DE FL GA LA MA MD ME MS NC NH NJ NY PA RI SC TN TX VA
    frequency: common
    plant: {habit: shrub, form: thicket, height_ft: [3, 10], spread: 1}
    leaf: {length_in: [1.5, 4], outline: [obovate, oblong, elliptic], ratio: 2.1, margin: [toothed, fine], tip: [acute, round], stalk: 0.15, color: green, underside: [green, hairy, white-felt]}
    flower: {color: [white, pink], posture: erect}
    fruit: {size_in: 0.13, posture: erect, details: [beaked, calyx]}
    bark: {color: gray-brown, twig: tan}
    account:
      look_for: Upright spikes of fragrant white flowers in midsummer, followed by rows of capsules like peppercorns.
      description: In late July the perfume of this shrub carries far along pond shores and swamp roads near the coast. It suckers into wide colonies and leafs out late. The old fruit spikes identify it in any month.
      size: From 3 to 10 ft tall, with many straight stems.
      leaves: Alternate, 1½ to 4 in long and widest above the middle, sharply toothed toward the tip but smooth along the wedge-shaped base. Southern plants may be white-woolly beneath.
      flowers: White or rarely pink, about ⅓ in wide with protruding stamens, packed in clusters 2 to 6 in long from July to September.
      fruit: A round, gray-brown capsule ⅛ in wide, tipped by the withered style.
      bark: Grayish brown, loosening in thin shreds on old stems.
      twigs: Tan and minutely downy, with an end bud far larger than the side buds.
      habitat: Red maple and cedar swamps, wet pinelands and damp, sandy woods.
    similar:
      Itea virginica: Leaves are finely toothed nearly to the base, and the arching flower spikes open in late spring.
      Eubotrys racemosus: Bell-shaped flowers and capsules hang along one side of the stalk.
