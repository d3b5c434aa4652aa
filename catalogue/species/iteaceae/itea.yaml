species:
  - id: 540
    latin: Itea virginica
    name: Virginia sweetspire
    other_names: [Virginia willow, Tassel-white]
    states: AL AR DC DE FL GA IL IN KY LA MD MO MS NC NJ OK PA SC TN TX VA
    frequency: common
    plant: {habit: shrub, form: arching, height_ft: [3, 10], spread: 1.2}
    leaf: {type: simple, arrangement: alternate, persistence: [deciduous, evergreen], length_in: [1.5, 4], outline: [elliptic, oblong, oblanceolate], ratio: 2.5, margin: fine, tip: [acute, taper], base: wedge, veins: looping, stalk: 0.08, color: green, underside: [green, hairy], autumn: wine}
    flower: {color: white, type: star, size_in: 0.35, cluster: raceme, petals: 5, count: 40, posture: hanging}
    fruit: {type: capsule, color: [brown, tan], size_in: 0.3, ratio: 3, cluster: raceme, parts: 2, details: beaked}
    bark: {type: smooth, color: gray-brown, twig: red}
    account:
      look_for: Arching tails of small white stars in late spring, on a slender shrub at the water's edge.
      description: A loose, suckering swamp shrub that often perches on cypress bases and rotting logs, just clear of the flood. It is thin and straggly in shade but dense in gardens, where it is grown for its long-lasting fall color.
      size: Usually 3 to 6 ft tall, reaching 10 ft.
      leaves: Alternate, narrowly oval and 1½ to 4 in long, with very fine, sharp teeth. They turn garnet red and may linger into winter in the Deep South.
      flowers: Mildly fragrant, with five narrow petals, crowded in curving clusters 2 to 6 in long from April to June.
      fruit: Slim, downy, two-grooved capsules about ⅓ in long, lining the old flower stalks until spring.
      bark: Thin and brownish, splitting slightly with age.
      twigs: Wine red on the sunny side and green on the other, with chambered white pith.
      habitat: Swamps, wet woods and shaded stream banks, mainly on the Coastal Plain.
    similar:
      Clethra alnifolia: Has upright spikes in midsummer, round capsules and leaves toothed only above the middle.
      Eubotrys racemosus: Its flowers are little urns hanging in a one-sided row.
      Cyrilla racemiflora: Leaves are untoothed, and the flower tails radiate in whorls.
