shared:
  leaf: {type: pinnate, arrangement: alternate, persistence: deciduous, margin: [fine, toothed], tip: taper, base: oblique, autumn: yellow, scent: strong}
  flower: {color: [yellow-green, green], type: catkin, posture: hanging}
  fruit: {type: husk, color: [green, brown, black], ratio: 1}
species:
  - id: 553
    latin: Juglans californica
    name: Southern California black walnut
    other_names: [California walnut, Southern California walnut]
    states: CA
    frequency: occasional
    rare: true
    plant: {habit: [tree, shrub], form: spreading, height_ft: [12, 50], spread: 1.1, stems: 3, bare_trunk: 0.15}
    leaf: {length_in: [6, 12], outline: [lance, elliptic, oblong], ratio: 3, tip: [acute, round], leaflets: [9, 17], leaflet_in: 2.2, color: green, underside: green}
    flower: {size_in: 3}
    fruit: {also: fleshy, size_in: 1.1}
    bark: {type: furrowed, color: dark-gray, twig: brown}
    account:
      look_for: A low, many-trunked hillside tree with ferny, aromatic leaves and round green fruit about an inch wide.
      description: This walnut forms open woodlands in the hills in and around Los Angeles, bright green in spring against the gray sage scrub. Building has taken much of its ground. It sprouts from the base after fire, which accounts for its clustered trunks, and may shed its leaves early in a dry summer.
      size: Usually 12 to 30 ft tall and as wide or wider, rarely 50 ft.
      leaves: Alternate and 6 to 12 in long, with 9 to 17 finely toothed, short-pointed or blunt leaflets that are hairless beneath.
      flowers: Greenish male catkins 2 to 5 in long hang singly from March to May.
      fruit: A globe 1 to 1½ in across, whose husk blackens around a shallowly grooved nut.
      bark: Silvery on young stems, blackish and deeply ridged on old ones.
      twigs: Brown, with a pith divided into thin chambers.
      habitat: North-facing slopes and canyons on deep clay or shale soil, mostly below 3,000 ft.
    similar:
      Juglans hindsii: A taller, single-trunked tree with larger fruit and hair tufts in the vein angles of its leaflets.
      Fraxinus velutina: Leaves are opposite, usually with only 3 to 7 leaflets.
  - id: 554
    latin: Juglans cinerea
    name: Butternut
    other_names: [White walnut, Oilnut]
    states: AL AR CT DC DE GA IA IL IN KY MA MD ME MI MN MO MS NC NH NJ NY OH PA RI SC TN VA VT WI WV
    frequency: scarce
    rare: true
    plant: {habit: tree, form: spreading, height_ft: [40, 80], spread: 0.9, density: sparse}
    leaf: {length_in: [10, 25], outline: [oblong, lance, ovate], ratio: 2.5, tip: [taper, acute], leaflets: [11, 17], leaflet_in: 3.5, color: yellow-green, underside: hairy, scent: faint}
    flower: {size_in: 4}
    fruit: {also: fleshy, color: [green, brown], size_in: 2.2, ratio: 1.65, cluster: head, count: 3, posture: hanging, details: hairy}
    bark: {type: interlacing, color: light-gray, inner: dark-gray, twig: gray-brown}
    caution:
      irritant: Juice from the husks stains the skin and can irritate it.
    account:
      look_for: Sticky, lemon-shaped green fruit, and bark with broad, flat, silvery ridges.
      description: A short-trunked, open-crowned walnut that ranges farther north than black walnut. Butternut canker, a fungal disease first noticed in 1967, has killed most of the trees, and survivors usually show sooty, sunken wounds and dead limbs. Its husks once dyed homespun cloth tan. Vigorous trees near houses are often hybrids with Japanese walnut.
      size: Usually 40 to 60 ft tall, seldom 80 ft, with a trunk 1 to 2 ft thick.
      leaves: Alternate and 10 to 25 in long, with 11 to 17 finely toothed, downy leaflets on a clammy, hairy stalk. The end leaflet is present and full-sized.
      flowers: Thick green male catkins 2½ to 5 in long, and short spikes of red-tipped female flowers, in April or May.
      fruit: About 1½ to 3 in long, in drooping clusters of two to five. The husk encloses a pointed nut with sharp, jagged ridges.
      bark: Ash gray, with smooth-topped ridges woven between darker furrows.
      twigs: Stout, with dark chocolate, chambered pith and a velvety eyebrow above each leaf scar.
      habitat: Stream terraces, coves and rocky slopes with rich, well-drained, often limy soil.
    similar:
      Juglans nigra: Fruit is round, the bark is dark, and the end leaflet is small or missing.
      Carya cordiformis: Has 7 to 11 leaflets, yellow buds and solid pith.
  - id: 555
    latin: Juglans hindsii
    name: Northern California black walnut
    other_names: [Hinds walnut, Northern California walnut, Claro walnut]
    synonyms: [Juglans californica var. hindsii]
    states: CA
    frequency: occasional
    plant: {habit: tree, form: round, height_ft: [20, 75], spread: 0.9}
    leaf: {length_in: [9, 18], outline: lance, ratio: 3.8, leaflets: [13, 21], leaflet_in: 3.3, color: green, underside: green}
    flower: {size_in: 4}
    fruit: {also: fleshy, size_in: 1.7}
    bark: {type: furrowed, color: gray-brown, twig: brown}
    account:
      look_for: A single-trunked valley tree with many narrow, long-pointed leaflets and round fruit the size of a golf ball.
      description: Before settlement this walnut was known from only a few places east and north of San Francisco Bay. Growers adopted it as rootstock for English walnut orchards, and it has since spread along streams and roads through much of northern California. Woodworkers prize its figured timber.
      size: From 20 to 75 ft tall, with a trunk 2 ft or more thick.
      leaves: Alternate and 9 to 18 in long, with 13 to 21 toothed leaflets bearing tufts of hair in the vein angles beneath.
      flowers: Yellow-green catkins up to 6 in long droop from year-old wood in April and May.
      fruit: A ball 1½ to 2 in across, holding a thick-shelled nut that is almost smooth.
      bark: Gray-brown, in narrow lengthwise ridges.
      twigs: Downy when new, with chambered pith and large, shield-shaped leaf scars.
      habitat: Riverbanks, levees and foothill canyons on deep soil, at low elevations.
    similar:
      Juglans californica: A shrubby, several-trunked tree with blunter, hairless leaflets and fruit about 1 in wide.
      Fraxinus latifolia: Leaves are opposite, with 5 to 9 broad leaflets.
  - id: 556
    latin: Juglans major
    name: Arizona walnut
    other_names: [Arizona black walnut, Nogal]
    synonyms: [Juglans microcarpa var. major, Juglans rupestris var. major]
    states: AZ NM OK TX
    frequency: common
    plant: {habit: tree, form: round, height_ft: [25, 60], spread: 1, bare_trunk: 0.25}
    leaf: {length_in: [7, 14], outline: [lance, ovate], ratio: 3.1, margin: [toothed, coarse, fine], leaflets: [9, 15], leaflet_in: 3, color: yellow-green, underside: [green, hairy]}
    flower: {size_in: 2.8}
    fruit: {also: fleshy, size_in: 1.25, details: hairy}
    bark: {type: furrowed, color: gray-brown, twig: red-brown, relief: coarse}
    account:
      look_for: A broad canyon tree with pungent, yellow-green compound leaves and fuzzy round fruit a little over an inch wide.
      description: The walnut of southwestern streamsides, where it grows with sycamore, cottonwood and ash. The trunk often forks low into heavy, wide-reaching limbs. Rock squirrels and Arizona gray squirrels hoard the nuts, and webworm tents frequently drape the branch ends in late summer.
      size: Usually 25 to 50 ft tall, up to 60 ft, with a trunk 1 to 3 ft thick.
      leaves: Alternate and 7 to 14 in long, with 9 to 15 plainly toothed, slightly curved leaflets, each ⅝ to 1¼ in wide.
      flowers: Greenish male catkins 2 to 3 in long appear with the foliage in April and May.
      fruit: Round and 1 to 1½ in across, with a thin, densely hairy husk that dries brown on a deeply grooved nut.
      bark: Gray-brown and thick, with strong furrows on old trunks.
      twigs: Reddish and hairy at first, ashy later, with chambered brown pith.
      habitat: Along creeks and washes from upper desert to pine forest, mostly at 2,000 to 7,000 ft.
    similar:
      Juglans microcarpa: Shrubbier, with 15 or more very narrow leaflets and fruit under 1 in wide.
      Sapindus drummondii: Leaflets are untoothed, and the fruit is a translucent amber berry.
      Fraxinus velutina: Leaves are opposite, usually with five leaflets.
  - id: 557
    latin: Juglans microcarpa
    name: Little walnut
    other_names: [Texas walnut, River walnut, Nogalito]
    synonyms: [Juglans rupestris]
    states: KS NM OK TX
    frequency: occasional
    plant: {habit: [tree, shrub], form: round, height_ft: [10, 30], spread: 1.05, stems: 3, bare_trunk: 0.15}
    leaf: {length_in: [5, 12], outline: lance, ratio: 5.5, margin: [fine, entire], leaflets: [15, 25], leaflet_in: 2.4, color: yellow-green, underside: green}
    flower: {size_in: 2.2}
    fruit: {also: fleshy, size_in: 0.75}
    bark: {type: furrowed, color: gray, twig: red-brown}
    account:
      look_for: A bushy tree of dry creek beds, with very slim, curved leaflets and walnuts no bigger than marbles.
      description: This bears the smallest nuts of any walnut. It roots deeply in the gravel of western Texas streams, where flash floods batter it into a clump of leaning stems. The fine, feathery foliage gives it a willowy look from a distance.
      size: About 10 to 20 ft tall, sometimes 30 ft, branching near the ground.
      leaves: Alternate, aromatic and 5 to 12 in long, with 15 to 25 leaflets mostly under ½ in wide. Their teeth are low or nearly absent.
      flowers: Slender yellowish catkins 1½ to 3 in long, in March and April.
      fruit: A ball ½ to nearly 1 in across, with a thin husk that ages from green to brown over a grooved nut.
      bark: Gray and smooth on young stems, roughly fissured with age.
      twigs: Thin for a walnut, orange-brown and downy, with chambered pith.
      habitat: Limestone gravel bars, arroyos and rocky ravines of the southern Plains and Chihuahuan Desert.
    similar:
      Juglans major: A larger tree with 9 to 15 broader, clearly toothed leaflets.
      Sapindus drummondii: Leaflets are scentless and wholly untoothed, and the fruit is a yellow berry.
      Rhus lanceolata: The leaf's central stalk is narrowly winged, and the fruit is a red cluster.
  - id: 558
    latin: Juglans nigra
    name: Black walnut
    other_names: [Eastern black walnut, American walnut]
    states: AL AR CT DC DE FL GA IA IL IN KS KY LA MA MD MI MN MO MS NC NE NJ NY OH OK PA RI SC SD TN TX VA WI WV
    frequency: common
    plant: {habit: tree, form: round, height_ft: [50, 120], spread: 0.8, bare_trunk: 0.35, density: sparse}
    leaf: {length_in: [12, 24], outline: [lance, ovate], ratio: 3, leaflets: [11, 23], leaflet_in: 3.3, color: yellow-green, underside: [hairy, green]}
    flower: {size_in: 3.5}
    fruit: {also: fleshy, color: [yellow-green, green, black, brown], size_in: 2.2}
    bark: {type: interlacing, color: dark-gray, inner: dark-brown, twig: gray-brown, relief: coarse}
    caution:
      irritant: The husks stain skin dark brown for days and give some people a rash.
      animals: Moldy fallen husks and nuts are poisonous to dogs, and the wood shavings harm horses.
    account:
      look_for: Green fruit nearly the size of a tennis ball, and long, sharp-smelling leaves that often lack an end leaflet.
      description: The most valuable timber tree of the eastern forest, with chocolate-colored heartwood and an open crown of heavy limbs. It leafs out late and drops its foliage early, leaving the fruit hanging on bare branches. Its roots release juglone, a substance that stunts some neighboring plants.
      size: Usually 50 to 90 ft tall, reaching 120 ft, with a trunk 2 to 4 ft thick.
      leaves: Alternate and 12 to 24 in long, with 11 to 23 finely toothed leaflets, longest at the middle of the leaf and downy beneath.
      flowers: Plump green male catkins 2 to 4 in long hang singly from April to June.
      fruit: A ball 1½ to 3 in across, with a thick, citrus-scented husk that blackens and rots without splitting. The nut is hard and corrugated.
      bark: Dark gray to blackish, cut by deep furrows into rough diamonds, and rich brown where scuffed.
      twigs: Stout, with tan chambered pith, gray fuzzy buds and leaf scars like a monkey's face.
      habitat: Deep, moist soil of bottomlands, coves and lower slopes, and along fencerows and old farmsteads.
    similar:
      Juglans cinerea: Fruit is oblong and sticky, the bark is pale, and the end leaflet is large.
      Carya illinoinensis: Leaflets are sickle-shaped, the pith is solid, and the husk splits in four.
      Rhus typhina: A small tree with velvety twigs, milky sap and red fruit clusters.
