shared:
  leaf: {type: simple, arrangement: alternate, persistence: deciduous, margin: entire, veins: looping}
  flower: {type: saucer, posture: erect}
  fruit: {type: seed-cone, seed_color: red, posture: erect}
species:
  - id: 581
    latin: Magnolia acuminata
    name: Cucumbertree
    other_names: [Cucumber magnolia, Cucumber tree, Yellow cucumbertree]
    synonyms: [Magnolia cordata]
    states: AL AR FL GA IL IN KY LA MD MO MS NC NJ NY OH OK PA SC TN VA WV
    frequency: occasional
    plant: {habit: tree, form: pyramidal, height_ft: [50, 100], spread: 0.55}
    leaf: {length_in: [4, 10], outline: [elliptic, ovate, oblong], ratio: 1.8, margin: [entire, wavy], tip: [taper, acute], base: round, stalk: 0.16, color: green, underside: [hairy, pale, green], autumn: tan, scent: faint}
    flower: {color: [yellow-green, yellow, green], type: cup, size_in: 2.5, petals: 6}
    fruit: {color: [red, green, brown], also: fleshy, size_in: 2.5, ratio: 2.6, details: [lopsided, curved]}
    bark: {type: furrowed, color: gray-brown, inner: red-brown, twig: red-brown, relief: fine}
    account:
      look_for: A tall forest tree with large, plain, pointed oval leaves, silky silver buds and lumpy fruit like a small cucumber.
      description: The hardiest native magnolia and the least like the rest, with furrowed bark and greenish flowers that hide among the foliage. It grows straight and is scattered singly among oaks, maples and tuliptrees. A smaller southern form has clear yellow petals and is a parent of the yellow magnolias of gardens.
      size: Usually 50 to 80 ft tall, reaching 100 ft in mountain coves, with a trunk 2 to 4 ft thick.
      leaves: Alternate and spaced along the twig, 4 to 10 in long, thin and untoothed, with a short tapered tip and a paler, softly downy underside.
      flowers: Upright, bell-shaped and 2 to 3 in long, with six waxy yellow-green petals and little scent, from April to June.
      fruit: A knobby, often bent cone 2 to 3 in long, green and then dark red. Its orange-red seeds dangle on threads in late summer.
      bark: Gray-brown, with narrow, flaky ridges soft enough to dent with a thumbnail.
      twigs: Shiny red-brown and spicy when scraped, with a thin ring and a U-shaped scar at each leaf.
      habitat: Rich, moist slopes and stream valleys, up to about 5,000 ft.
    similar:
      Magnolia tripetala: Leaves are twice as long and crowded at the twig ends, and the bark is smooth.
      Asimina triloba: Leaves are widest near the tip, and the buds are dark brown and velvety.
      Nyssa sylvatica: Leaves are smaller and glossy, and the twigs have no rings.
  - id: 582
    latin: Magnolia ashei
    name: Ashe's magnolia
    other_names: [Ashe magnolia]
    synonyms: [Magnolia macrophylla var. ashei, Magnolia macrophylla subsp. ashei]
    states: FL
    frequency: scarce
    rare: true
    plant: {habit: [tree, shrub], form: irregular, height_ft: [10, 30], spread: 0.9, density: sparse, details: crooked}
    leaf: {arrangement: [alternate, whorled], length_in: [10, 22], outline: obovate, ratio: 1.9, tip: [acute, round], base: eared, stalk: 0.16, color: light, underside: [pale, white-felt, hairy], details: clustered}
    flower: {color: [white, cream], size_in: 9, petals: 6, eye: purple}
    fruit: {also: fleshy, color: [pink, red, brown], size_in: 2.2, ratio: 1.6}
    bark: {type: smooth, color: gray, twig: green}
    account:
      look_for: A small, leaning tree of Panhandle ravines with huge, eared leaves that are chalky white beneath.
      description: A dwarf counterpart of the bigleaf magnolia, found wild in only a few counties of the Florida Panhandle, where the state lists it as endangered. It often sprawls on several crooked stems. Unlike its tall relative it blooms at eye level, sometimes when just three or four years old.
      size: Usually 10 to 20 ft tall, rarely 30 ft, with a trunk a few inches thick.
      leaves: Thin, untoothed and 10 to 22 in long, widest beyond the middle, with two small lobes at the base. They crowd toward the twig tips.
      flowers: Fragrant, creamy white and 6 to 12 in across, the inner petals usually blotched with purple, in April and May.
      fruit: A rosy, egg-shaped to cylindrical cone about 2 in long that browns as it releases red seeds.
      bark: Thin, gray and smooth or faintly roughened.
      twigs: Stout and silky when young, with a long, white-felted end bud.
      habitat: Shaded bluffs and the sandy slopes of spring-fed ravines, under beech and southern magnolia.
    similar:
      Magnolia pyramidata: The eared leaves are under 10 in long and green beneath, and the buds are hairless.
      Magnolia tripetala: Leaves taper to the stalk, without ears.
  - id: 583
    latin: Magnolia fraseri
    name: Fraser magnolia
    other_names: [Mountain magnolia, Earleaf cucumbertree, Fraser's magnolia]
    states: GA KY NC SC TN VA WV
    frequency: occasional
    plant: {habit: tree, form: irregular, height_ft: [30, 75], spread: 0.6, stems: 2, density: sparse}
    leaf: {arrangement: [alternate, whorled], length_in: [8, 16], outline: [obovate, oblanceolate], ratio: 1.9, tip: [acute, round], base: eared, stalk: 0.25, color: green, underside: [green, pale], autumn: brown, details: clustered}
    flower: {color: [cream, white, yellow], size_in: 8, petals: 8}
    fruit: {also: fleshy, color: [red, pink, brown], size_in: 4, ratio: 2.4}
    bark: {type: smooth, color: gray-brown, twig: red-brown}
    account:
      look_for: Wheels of long, hairless leaves, each with two earlobes at its base, on a southern Appalachian slope.
      description: An open-crowned mountain tree that commonly grows as a clump of leaning trunks ringed by sprouts. Its pale flowers show from far off while the surrounding forest is still thinly leafed. It is named for John Fraser, the Scottish collector also remembered in Fraser fir.
      size: Usually 30 to 50 ft tall, sometimes 75 ft, with trunks 1 to 2 ft thick.
      leaves: Alternate but bunched at the shoot ends, 8 to 16 in long, thin, smooth-edged and widest above the middle. They turn yellow and then a rich chocolate brown.
      flowers: Cream to pale yellow, sweet-scented and 7 to 10 in wide, opening with the new leaves in late April and May.
      fruit: A hairless, bright rose-red cone 3 to 5 in long, shedding scarlet seeds in August and September.
      bark: Thin, gray-brown and smooth, with small warts.
      twigs: Stout and brittle, tipped by a smooth purplish bud 1 to 2 in long.
      habitat: Moist, acid coves and slopes with hemlock and rhododendron, mostly at 1,500 to 5,000 ft.
    similar:
      Magnolia tripetala: Leaves narrow to a V at the base, and the flowers smell unpleasant.
      Magnolia macrophylla: Leaves are 20 in or longer and white beneath, and the buds are woolly.
  - id: 584
    latin: Magnolia grandiflora
    name: Southern magnolia
    other_names: [Bull bay, Evergreen magnolia]
    states: AL FL GA LA MS NC SC TX
    frequency: common
    plant: {habit: tree, form: pyramidal, height_ft: [50, 100], spread: 0.6, bare_trunk: 0.12, density: dense}
    leaf: {persistence: evergreen, length_in: [5, 10], outline: [elliptic, oblong, ovate], ratio: 2.3, tip: [acute, round], base: wedge, veins: faint, stalk: 0.14, color: dark, underside: [rusty, hairy, green], scent: faint, details: [glossy, rolled]}
    flower: {color: [white, cream], size_in: 9, petals: 9}
    fruit: {also: fleshy, color: [red-brown, pink, red, brown], size_in: 3.5, ratio: 1.7, details: hairy}
    bark: {type: smooth, color: gray, twig: red-brown}
    account:
      look_for: Large, stiff, lacquered evergreen leaves with rusty felt beneath, and white flowers as wide as a plate.
      description: The emblem of the Deep South and the state tree of Mississippi. On a lawn it is a dark pyramid branched to the ground, while in the forest it raises a clean gray trunk beside beech and live oak. Its fallen leaves rot slowly and clatter underfoot. It is planted, and now seeds itself, well beyond its native coastal range.
      size: Usually 50 to 80 ft tall, sometimes 100 ft, with a trunk 2 to 3 ft thick.
      leaves: Alternate, thick and leathery, 5 to 10 in long, with smooth edges turned slightly under. Those of shaded or young trees may be plain green beneath.
      flowers: Creamy white, lemon-scented bowls 6 to 12 in across, with 6 to 12 thick petals, opening a few at a time from April to July.
      fruit: A furry, egg-shaped cone 3 to 5 in long, blushing pink and then brown, studded with glossy red seeds in fall.
      bark: Gray and smooth, often blotched with lichens, and thinly scaly in old age.
      twigs: Stout, ringed and coated with rusty hair, as is the long end bud.
      habitat: Moist hammocks, ravines, bluffs and maritime forest on the Coastal Plain.
    similar:
      Magnolia virginiana: Leaves are smaller, thinner and silvery white beneath.
      Gordonia lasianthus: Leaves have shallow, blunt teeth and no rusty felt.
      Persea borbonia: Leaves are narrower and smell strongly of bay, and the twigs have no rings.
  - id: 585
    latin: Magnolia macrophylla
    name: Bigleaf magnolia
    other_names: [Large-leaved cucumbertree, Cowcumber]
    states: AL AR GA KY LA MS NC OH SC TN VA
    frequency: scarce
    plant: {habit: tree, form: round, height_ft: [25, 60], spread: 0.7, density: sparse}
    leaf: {arrangement: [alternate, whorled], length_in: [18, 34], outline: [obovate, oblong], ratio: 2.5, tip: [acute, round], base: eared, stalk: 0.13, color: light, underside: [pale, white-felt, hairy], autumn: yellow, details: clustered}
    flower: {color: [white, cream], size_in: 13, petals: 6, eye: purple}
    fruit: {also: fleshy, color: [pink, red, brown], size_in: 2.8, ratio: 1.1, details: hairy}
    bark: {type: smooth, color: light-gray, twig: green}
    account:
      look_for: Leaves as long as an arm, eared at the base and silvery white beneath.
      description: This slim understory tree has the largest undivided leaves and the largest flowers of any tree native to North America. It needs shelter, since wind tears the foliage to ribbons. In winter the fallen leaves lie pale side up, like newspapers strewn through the woods.
      size: Usually 25 to 40 ft tall, occasionally 60 ft, with a trunk up to 18 in thick.
      leaves: Alternate, though crowded near the branch ends, 18 to 34 in long and up to 12 in wide, papery and untoothed, with a thick midrib.
      flowers: Ivory, fragrant and 10 to 16 in across, often with a purple spot at the foot of each inner petal, in May and June.
      fruit: A nearly round, downy, rose-colored cone about 3 in long, with orange-red seeds in late summer.
      bark: Pale gray and thin, smooth or with tiny plates.
      twigs: Very thick, green and downy, ending in a white-woolly bud up to 2 in long.
      habitat: Sheltered ravines and gorges, most often in Mississippi, Alabama and the Cumberland Plateau, and very local elsewhere.
    similar:
      Magnolia tripetala: Leaves taper to the base and are green beneath, and the buds are hairless.
      Magnolia fraseri: The eared leaves are half as long and hairless, and the buds are smooth and purple.
  - id: 586
    latin: Magnolia pyramidata
    name: Pyramid magnolia
    other_names: [Southern cucumbertree]
    synonyms: [Magnolia fraseri var. pyramidata]
    states: AL FL GA LA MS SC TX
    frequency: scarce
    plant: {habit: tree, form: pyramidal, height_ft: [15, 50], spread: 0.5, density: sparse}
    leaf: {arrangement: [alternate, whorled], length_in: [5, 9], outline: [obovate, diamond], ratio: 1.8, tip: [acute, round], base: eared, stalk: 0.22, color: green, underside: [green, pale], autumn: yellow, details: clustered}
    flower: {color: [cream, white], size_in: 5.5, petals: 8}
    fruit: {also: fleshy, color: [red, pink, brown], size_in: 2.2, ratio: 1.9}
    bark: {type: smooth, color: gray-brown, twig: red-brown}
    account:
      look_for: Kite-shaped leaves that pinch in above two small earlobes, set in rings at the twig tips.
      description: The lowland counterpart of Fraser magnolia, and often treated as a variety of it. Its rising branches give it a narrow, tapering crown. It is one of the least often seen magnolias, growing a few trees at a time in undisturbed woods from South Carolina to eastern Texas.
      size: Usually 15 to 35 ft tall, rarely 50 ft, with a trunk under 1 ft thick.
      leaves: Thin, hairless and untoothed, 5 to 9 in long, broadest beyond the middle and pale green beneath. They are alternate on fast shoots and drop in fall.
      flowers: Creamy white and fragrant, 4 to 7 in across, with narrow petals, in April and early May.
      fruit: A rosy red cone 1½ to 2½ in long, covered in short curved points and ripe by August.
      bark: Gray-brown and smooth apart from scattered bumps.
      twigs: Hairless and ringed, with a smooth, purplish end bud about 1 in long.
      habitat: Rich bluffs, ravine slopes and stream terraces of the Coastal Plain, usually with beech.
    similar:
      Magnolia fraseri: A mountain tree with leaves up to 16 in long and cones of 3 to 5 in.
      Magnolia macrophylla: Leaves are three times as long and white beneath.
      Magnolia acuminata: Leaves are spaced along the twig and have no earlobes.
  - id: 587
    latin: Magnolia tripetala
    name: Umbrella magnolia
    other_names: [Umbrella-tree, Elkwood]
    states: AL AR DC FL GA IN KY MD MS NC OH OK PA SC TN VA WV
    frequency: occasional
    plant: {habit: tree, form: irregular, height_ft: [15, 45], spread: 0.8, stems: 3, density: sparse}
    leaf: {arrangement: [alternate, whorled], length_in: [10, 24], outline: [obovate, oblanceolate, elliptic], ratio: 2.4, tip: [acute, taper], base: wedge, stalk: 0.07, color: green, underside: [green, hairy, pale], details: clustered}
    flower: {color: [white, cream], size_in: 8, petals: 7}
    fruit: {also: fleshy, color: [pink, red, brown], size_in: 3.5, ratio: 2.2}
    bark: {type: smooth, color: light-gray, twig: brown}
    account:
      look_for: Very large leaves, pointed at both ends, that spread from each twig tip like the ribs of an umbrella.
      description: A tropical-looking little tree of shaded creek banks, usually with several leaning trunks and few branches. Its flowers are handsome but have a heavy, disagreeable smell. North of Pennsylvania it has escaped from gardens into the woods.
      size: Usually 15 to 30 ft tall, sometimes 45 ft, with trunks seldom 1 ft thick.
      leaves: Alternate but tightly clustered, 10 to 24 in long, thin and smooth-edged, narrowing evenly to a short stalk. The underside is pale green and downy when young.
      flowers: White and 6 to 10 in wide, with 6 to 9 narrow petals above three drooping sepals, from late April to June.
      fruit: A rose-pink cone 2½ to 4 in long, conspicuous at the center of the leaf cluster in late summer.
      bark: Ash gray and smooth, with scattered blisterlike pores.
      twigs: Thick, swollen at each year's growth, with a hairless, waxy purple end bud up to 2 in long.
      habitat: Moist ravines and streamsides in the lower Appalachians, the Piedmont and the Ouachita Mountains, in deep, rich soil.
    similar:
      Magnolia fraseri: Each leaf has two earlobes at its base.
      Magnolia macrophylla: Leaves are eared and white beneath, and the buds are woolly.
      Asimina triloba: Leaves are under 12 in long, hang in two rows and smell of green pepper.
  - id: 588
    latin: Magnolia virginiana
    name: Sweetbay
    other_names: [Sweetbay magnolia, Swamp magnolia, White bay, Beaver tree]
    synonyms: [Magnolia glauca]
    states: AL AR DC DE FL GA LA MA MD MS NC NJ NY PA SC TN TX VA
    frequency: common
    plant: {habit: [tree, shrub], form: oval, height_ft: [10, 80], spread: 0.5, stems: 2}
    leaf: {persistence: [evergreen, deciduous], length_in: [3, 6], outline: [elliptic, oblong, lance], ratio: 2.8, tip: [acute, round], base: wedge, stalk: 0.15, color: green, underside: [pale, white-felt], scent: strong, details: glossy}
    flower: {color: [white, cream], size_in: 2.7, petals: 9}
    fruit: {also: fleshy, color: [red, brown, green], size_in: 1.7, ratio: 1.5}
    bark: {type: smooth, color: light-gray, twig: green}
    account:
      look_for: A swamp tree whose narrow, spicy-scented leaves flash chalky white undersides in a breeze.
      description: In the North this magnolia is a many-stemmed shrub that loses most of its leaves by midwinter. Toward the Gulf it becomes a tall, straight evergreen, one of the bays that give bayheads their name. The lemony perfume of its flowers carries a long way on warm evenings, and it sprouts readily after fire.
      size: From 10 to 25 ft tall in the North to 60 or even 80 ft in the South, with a trunk up to 2 ft thick.
      leaves: Alternate, 3 to 6 in long, thinly leathery and untoothed, with a blunt point. They are shiny green above and waxy or silky white below.
      flowers: Creamy white cups 2 to 3 in wide with 9 to 12 petals, opening a few at a time from April to July.
      fruit: A knobby cone 1 to 2 in long that turns from green to dull red and pushes out scarlet seeds.
      bark: Thin, smooth and pale gray, often mottled with lichens.
      twigs: Slender and bright green, ringed at each leaf, with a silvery, silky end bud.
      habitat: Acid swamps, seeps, pond margins and wet pinelands, mainly on the Coastal Plain.
    similar:
      Persea palustris: Leaves have brownish hairs beneath and often swollen galls, and the twigs lack rings.
      Magnolia grandiflora: Leaves are larger, stiff and rusty or green beneath.
      Gordonia lasianthus: Leaves are shallowly toothed and green on both sides.
