species:
  - id: 769
    latin: Coleogyne ramosissima
    name: Blackbrush
    other_names: [Blackbush]
    states: AZ CA CO NV UT
    frequency: common
    plant: {habit: shrub, form: mound, height_ft: [1, 6], spread: 1.4, density: dense, thorns: sometimes}
    leaf: {type: [simple, heath], arrangement: [opposite, whorled], persistence: [evergreen, deciduous], length_in: [0.2, 0.5], outline: [oblanceolate, linear], ratio: 5, margin: entire, tip: [round, acute], base: wedge, veins: faint, stalk: 0, color: gray-green, underside: hairy, scent: faint, details: clustered}
    flower: {color: yellow, type: open, size_in: 0.55, petals: 4, eye: yellow}
    fruit: {type: nutlets, color: [brown, red-brown], size_in: 0.17, details: calyx}
    bark: {color: dark-gray, twig: gray}
    account:
      look_for: A low, dark, twiggy desert shrub with opposite, spine-tipped branches and tiny paired leaf tufts.
      description: Blackbrush grows in vast, evenly spaced stands that give a somber cast to the upper Mojave Desert and the benches of Canyonlands. Plants live for centuries but do not resprout after fire. Much of the foliage drops in summer drought.
      size: Usually 1 to 4 ft tall, at most 6 ft.
      leaves: Club-shaped, thick, slightly aromatic and about ¼ to ½ in long, gray with flat-lying hairs and grooved beneath.
      flowers: About ½ in wide, with four yellow sepals that are reddish on the back and usually no petals, in April and May after a wet winter.
      fruit: A single smooth brown seed with a bent, hairy thread at one side, held in the dried sepals.
      bark: Ashy gray, turning black with age or when wet.
      twigs: Rigid, forking at wide angles and dying back to sharp points.
      habitat: Shallow, stony or sandy soil between the creosote bush and juniper belts, from about 2,500 to 6,500 ft.
    similar:
      Prunus fasciculata: Leaf tufts and branches are alternate, and the fruit is like a small fuzzy almond.
      Purshia glandulosa: Leaves are alternate, dark green and lobed, and flowers have five petals.
