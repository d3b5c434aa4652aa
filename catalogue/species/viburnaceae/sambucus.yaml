shared:
  leaf: {type: pinnate, arrangement: opposite, persistence: deciduous, margin: [toothed, fine], tip: [taper, acute], veins: looping, scent: faint}
  flower: {type: open, size_in: 0.22, petals: 5, count: 60}
  fruit: {type: berry, ratio: 1, count: 40}
species:
  - id: 999
    latin: Sambucus canadensis
    name: American elderberry
    other_names: [Common elderberry, American elder, American black elderberry]
    synonyms: [Sambucus nigra subsp. canadensis, Sambucus simpsonii]
    states: AL AR CT DC DE FL GA IA IL IN KS KY LA MA MD ME MI MN MO MS MT NC ND NE NH NJ NM NY OH OK PA RI SC SD TN TX VA VT WI WV WY
    frequency: common
    plant: {habit: [shrub, tree], form: arching, height_ft: [5, 15], spread: 1.1, stems: 8}
    leaf: {persistence: [deciduous, evergreen], length_in: [6, 13], outline: [elliptic, lance, ovate], ratio: 2.5, base: wedge, leaflets: [5, 11], leaflet_in: 3.8, color: green, underside: [green, hairy, pale]}
    flower: {color: [white, cream], cluster: flat}
    fruit: {color: [black, purple], size_in: 0.2, cluster: flat, posture: hanging, stalk_color: wine}
    bark: {type: warty, color: gray-brown, twig: tan}
    caution:
      poison: The leaves, stems, roots, seeds and unripe fruit are poisonous, and the berries can cause vomiting.
    account:
      look_for: Plate-sized flat heads of white flowers in early summer, above paired compound leaves on warty stems.
      description: A soft-wooded, fast-growing shrub that suckers into loose clumps along damp roadsides. Dozens of kinds of birds feed on its fruit. In Florida it stays leafy and blooms most of the year. Deadly water hemlock grows in the same ditches, but has alternate leaves and no woody stem.
      size: Usually 5 to 12 ft tall, sometimes a short-trunked tree of 15 ft.
      leaves: Opposite, 6 to 13 in long, with 5 to 11 sharply toothed leaflets, usually 7, that are paler beneath. The lowest pair is sometimes divided again.
      flowers: Tiny, five-lobed and musky-sweet, in clusters 4 to 10 in across, mostly in June and July.
      fruit: Purple-black and under ¼ in wide, in heavy, drooping clusters on reddish stalks in late summer.
      bark: Gray-brown and dotted with raised corky pores.
      twigs: Thick but weak, filled with white pith.
      habitat: Ditches, stream banks, marsh edges, fencerows and wet clearings.
    similar:
      Sambucus racemosa: Has cone-shaped flower clusters in spring, red fruit and brown pith.
      Toxicodendron vernix: Poison sumac has alternate leaves with untoothed leaflets, and whitish fruit. Do not touch it.
      Aralia spinosa: Stems are prickly, and the huge leaves are alternate and twice divided.
  - id: 1000
    latin: Sambucus cerulea
    name: Blue elderberry
    other_names: [Blue elder, Mexican elderberry, Tapiro]
    synonyms: [Sambucus nigra subsp. cerulea, Sambucus mexicana, Sambucus caerulea, Sambucus glauca]
    states: AZ CA CO ID MT NM NV OR TX UT WA WY
    frequency: common
    plant: {habit: [shrub, tree], form: bushy, height_ft: [6, 30], spread: 1, stems: 5}
    leaf: {length_in: [5, 12], outline: [lance, elliptic, ovate, oblong], ratio: 2.9, base: oblique, leaflets: [3, 9], leaflet_in: 3.3, color: green, underside: [green, pale, hairy]}
    flower: {color: [cream, white], cluster: flat}
    fruit: {color: [blue, black], size_in: 0.24, cluster: flat, posture: hanging, details: bloom}
    bark: {type: furrowed, color: gray-brown, twig: red-brown}
    caution:
      poison: The foliage, bark, roots and seeds are poisonous, and the berries can cause nausea.
    account:
      look_for: Flat, sagging clusters of powder-blue berries on a big shrub with paired compound leaves.
      description: The elder of sunny western valleys, and the only one that often becomes a tree, with a gnarled trunk surrounded by straight young shoots. In hot lowlands it greens up with the winter rains and may drop its leaves in late summer. California's Native peoples hollow its stems for flutes and clapper sticks.
      size: Usually 6 to 20 ft tall, occasionally 30 ft, with a trunk up to 18 in thick.
      leaves: Opposite, 5 to 12 in long, with 3 to 9 finely toothed leaflets that are uneven at the base and often folded upward.
      flowers: Creamy and very small, in flat-topped heads 2 to 8 in wide, from March in the south to July in the mountains.
      fruit: About ¼ in wide, nearly black under a whitish wax that makes it look pale blue.
      bark: Gray-brown, narrowly furrowed on old trunks.
      twigs: Stout and often waxy, with soft, pale pith.
      habitat: Stream banks, canyons, roadsides and forest openings, up to about 10,000 ft.
    similar:
      Sambucus racemosa: Flower clusters are domed or cone-shaped, and the fruit is red or glossy black.
      Fraxinus velutina: Twigs are hard, with little pith, and the fruit is a dry winged seed.
  - id: 1001
    latin: Sambucus racemosa
    name: Red elderberry
    other_names: [Red-berried elder, Scarlet elder, Rocky Mountain elder]
    synonyms: [Sambucus pubens, Sambucus callicarpa, Sambucus melanocarpa, Sambucus microbotrys]
    states: AZ CA CO CT GA IA ID IL IN KY MA MD ME MI MN MO MT NC ND NH NJ NM NV NY OH OR PA RI SD TN UT VA VT WA WI WV WY
    frequency: common
    plant: {habit: [shrub, tree], form: arching, height_ft: [3, 20], spread: 1, stems: 6}
    leaf: {length_in: [4, 12], outline: [lance, ovate, elliptic], ratio: 2.7, base: oblique, leaflets: [5, 7], leaflet_in: 4, color: dark, underside: [hairy, green, pale]}
    flower: {color: [cream, white], cluster: panicle, posture: erect}
    fruit: {color: [red, black, purple], size_in: 0.2, cluster: panicle, posture: erect}
    bark: {type: warty, color: gray-brown, twig: tan}
    caution:
      poison: The berries, seeds, leaves, bark and roots are poisonous.
    account:
      look_for: Pyramids of creamy flowers or small scarlet berries above paired leaves of 5 or 7 leaflets.
      description: The elder of cool forests, in bloom as its purplish leaves unfold and often in fruit by the time other elders flower. It is nearly a tree on the Northwest coast and barely waist high at timberline. A form in the Rockies has shiny purple-black fruit.
      size: Usually 3 to 12 ft tall, reaching 20 ft near the Pacific.
      leaves: Opposite, 4 to 12 in long and rank-smelling, the leaflets long-pointed, sharply toothed and often downy beneath.
      flowers: Tiny, with petals bent back, in egg-shaped or conical clusters 2 to 4 in tall from April to July.
      fruit: Bright red and under ¼ in wide, densely bunched, from June to August.
      bark: Gray to reddish brown, with large warts.
      twigs: Soft and thick, with orange-brown pith in older wood and plump, purplish paired buds.
      habitat: Moist woods, rocky ravines, stream banks and avalanche slopes, up to about 12,000 ft.
    similar:
      Sambucus canadensis: Has flat flower heads in summer, purple-black fruit and white pith.
      Sambucus cerulea: Has flat clusters of waxy blue fruit.
      Sorbus americana: Leaves are alternate, with 11 or more leaflets.
