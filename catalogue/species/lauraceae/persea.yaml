shared:
  leaf: {type: simple, arrangement: alternate, persistence: evergreen, margin: entire, tip: [acute, taper], base: wedge, stalk: 0.16, scent: strong, details: glossy}
  flower: {color: [cream, yellow, yellow-green]}
  fruit: {type: berry, color: [blue, black], details: calyx}
species:
  - id: 575
    latin: Persea borbonia
    name: Redbay
    other_names: [Red bay, Shorebay]
    synonyms: [Tamala borbonia, Persea littoralis]
    states: AL AR FL GA LA MS NC SC TX
    frequency: common
    plant: {habit: [tree, shrub], form: round, height_ft: [15, 65], spread: 0.75, density: dense}
    leaf: {length_in: [2.5, 6], outline: [elliptic, lance], ratio: 3, color: green, underside: pale}
    fruit: {size_in: 0.45, ratio: 1.15, count: 2, stalk_color: red}
    bark: {type: furrowed, color: red-brown, twig: green}
    account:
      look_for: Bay-scented evergreen leaves, pale and nearly smooth beneath, their edges often curled by swollen galls.
      description: Once a common canopy tree behind southern beaches, redbay has been devastated since 2002 by laurel wilt, a fungus carried by an Asian beetle. Dead trees hold their brown leaves for a year, and most living plants are now sprouts. Palamedes swallowtails depend on it.
      size: Formerly up to 65 ft tall; today mostly 15 to 30 ft.
      leaves: Alternate, leathery and 2½ to 6 in long, tapering at both ends. A lens shows minute golden hairs lying flat on the waxy underside.
      flowers: Small and pale yellow, in short-stalked clusters among the leaves in May and June.
      fruit: Shiny, dark blue and nearly ½ in long, seated on six small sepals at the end of a reddish stalk in fall.
      bark: Reddish or purplish brown, with irregular, flat-topped ridges.
      twigs: Green, angled and almost hairless.
      habitat: Maritime forests, old dunes and well-drained hammocks.
    similar:
      Persea palustris: Twigs and leaf veins are shaggy with rusty hairs, and the fruit stalks are long.
      Magnolia virginiana: Leaves are chalk white beneath, and a thin scar rings the twig at each one.
      Gordonia lasianthus: Its scentless leaves have shallow teeth.
  - id: 576
    latin: Persea humilis
    name: Silk bay
    other_names: [Scrub bay]
    synonyms: [Persea borbonia var. humilis, Tamala humilis]
    states: FL
    frequency: occasional
    rare: true
    plant: {habit: [shrub, tree], form: bushy, height_ft: [5, 30], spread: 0.85, density: dense}
    leaf: {length_in: [1.5, 3.5], outline: [elliptic, lance], ratio: 2.9, veins: faint, color: dark, underside: [rusty, hairy]}
    fruit: {color: [black, blue], size_in: 0.5}
    bark: {type: furrowed, color: gray-brown, twig: dark-brown, relief: fine}
    account:
      look_for: Small aromatic leaves that flash a satiny bronze underside when the wind turns them.
      description: A compact relative of redbay found only on the ancient white sands of peninsular Florida, as in Ocala National Forest and along the Lake Wales Ridge. It resprouts after scrub fires but is vulnerable to laurel wilt. Palamedes swallowtails lay their eggs on the new growth.
      size: Commonly 5 to 12 ft tall, up to 30 ft where long unburned.
      leaves: Alternate, stiff and 1½ to 3½ in long, shiny above. The silky coat beneath feels perfectly smooth and darkens with age.
      flowers: Tiny and greenish cream, a few together on short stalks in late spring.
      fruit: Round, blue-black and about ½ in wide, maturing in fall.
      bark: Dull gray-brown, shallowly furrowed on larger stems.
      twigs: Silky brown when new, soon blackish.
      habitat: Sand pine and evergreen oak scrub.
    similar:
      Persea borbonia: Leaves are larger and grayish white beneath.
      Lyonia ferruginea: Its scentless leaves have rolled edges and rusty scales, and its fruit is a dry capsule.
  - id: 577
    latin: Persea palustris
    name: Swamp bay
    other_names: [Swamp redbay]
    synonyms: [Tamala palustris, Persea borbonia var. pubescens, Persea pubescens]
    states: AL DE FL GA LA MD MS NC SC TX VA
    frequency: common
    plant: {habit: [tree, shrub], form: oval, height_ft: [10, 50], spread: 0.6}
    leaf: {length_in: [2.5, 7], outline: [lance, elliptic, oblong], ratio: 3.4, color: dark, underside: [hairy, rusty, pale]}
    fruit: {size_in: 0.4, ratio: 1.2, count: 3, details: [calyx, stalked]}
    bark: {type: furrowed, color: gray-brown, twig: brown, relief: fine}
    account:
      look_for: Spicy evergreen leaves with shaggy brown hairs along the midrib beneath, on fuzzy twigs in a swamp.
      description: The most widespread of the native bays, growing with sweetbay and loblolly bay in the wet evergreen thickets called bayheads. Its leaves are nearly always lumpy with insect galls. Laurel wilt has killed many of the larger trunks.
      size: A shrub or slim tree 10 to 30 ft tall, sometimes 50 ft.
      leaves: Alternate and narrowly oval, 2½ to 7 in long, lustrous above and grayish below, with bent hairs that stand up from the veins.
      flowers: Yellowish and about ¼ in wide, in May and June, on stalks much longer than those of the leaves.
      fruit: Blue-black, oval and under ½ in long, held well out from the twig.
      bark: Grayish brown, with shallow, scaly fissures.
      twigs: Densely coated in rusty fuzz.
      habitat: Swamps, pocosins, wet flatwoods and Everglades tree islands, in peaty soil.
    similar:
      Persea borbonia: Grows on drier ground, with nearly hairless twigs and short fruit stalks.
      Magnolia virginiana: Has silvery leaf undersides, ringed twigs and large white flowers.
      Gordonia lasianthus: Leaves are finely toothed, green beneath and odorless.
