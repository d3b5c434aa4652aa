shared:
  plant: {habit: [shrub, tree], form: cholla, thorns: always}
  leaf: {type: spines}
  flower: {type: cup, petals: 10}
  bark: {type: scaly, twig: green, details: thorns}
species:
  - id: 157
    latin: Cylindropuntia acanthocarpa
    name: Buckhorn cholla
    synonyms: [Opuntia acanthocarpa]
    states: AZ CA NV UT
    frequency: common
    caution:
      touch: Barbed spines and tufts of hairlike bristles lodge in the skin and are hard to remove.
    plant: {habit: [shrub, tree], height_ft: [3, 13], spread: 1.2, bare_trunk: 0.1, stems: 4, density: sparse}
    leaf: {color: green}
    flower: {color: [yellow, orange, red, purple], size_in: 2, eye: red}
    fruit: {type: berry, also: dry, color: [tan, green], size_in: 1.1, ratio: 1.3, details: [spiny, warty]}
    bark: {color: gray-brown}
    account:
      look_for: An open, antlerlike cactus with long, lumpy joints and dry fruit covered in spines.
      description: A straggling cholla that branches near the ground, with spines sparse enough to let the green stems show. Flower color varies so much that neighbors on one hillside may be yellow, bronze, brick red and purplish. Drought or cold tints the joints purple.
      size: Usually 3 to 6 ft tall and at least as wide, rarely 13 ft.
      leaves: Tiny, fleshy and soon shed. Straw-colored to brown spines about 1 in long take their place, each in a papery sheath.
      flowers: Glossy cups about 2 in across with dark red stamen stalks, from March to June.
      fruit: About 1 in long, knobby and burlike. It dries tan and drops within a few months.
      bark: Gray-brown and rough on the short main stems.
      twigs: Firmly attached joints 4 to 12 in or more long and about 1 in thick, with long, narrow bumps.
      habitat: Gravelly slopes, flats and washes in the Sonoran and Mojave deserts, mostly from 500 to 4,500 ft.
    similar:
      Cylindropuntia imbricata: Spineless yellow fruit stays on through the winter.
      Cylindropuntia bigelovii: Short, plump joints are hidden by pale spines and crowd atop one dark trunk.
  - id: 158
    latin: Cylindropuntia bigelovii
    name: Teddy bear cholla
    other_names: [Jumping cholla, Teddybear cholla]
    synonyms: [Opuntia bigelovii]
    states: AZ CA NV
    frequency: common
    caution:
      touch: Joints break off at the lightest contact and anchor in the skin with barbed spines. Lift them away with a comb, never with fingers.
    plant: {habit: [shrub, tree], height_ft: [2, 10], spread: 0.55, bare_trunk: 0.45, stems: 1, density: dense}
    leaf: {color: silver}
    flower: {color: [yellow-green, green, cream], size_in: 1.5, eye: green}
    fruit: {type: berry, color: [yellow, yellow-green], size_in: 1.1, ratio: 1.5, details: warty}
    bark: {color: dark-brown, twig: yellow}
    account:
      look_for: Stubby arms so thick with pale golden spines that they look furry, bunched on top of a blackish trunk.
      description: This cholla glows when the sun is low behind it. Fallen joints litter the ground and take root, so a whole hillside stand may be copies of one plant. Woodrats pile the joints around their dens as a defense.
      size: Most stand 2 to 5 ft tall, and a few reach 10 ft.
      leaves: Seen only briefly, as small nubs on new growth. The interlacing spines are about 1 in long.
      flowers: Pale green, greenish yellow or cream and about 1½ in wide, at the ends of the joints from March to May.
      fruit: Yellow, leathery and strongly bumpy, ¾ to 1½ in long, never in chains. The seeds are usually sterile.
      bark: Hidden by old spines and dead branches that darken to brown or black.
      twigs: Loosely attached joints 2 to 5 in long and about 2 in thick.
      habitat: The hottest rocky slopes and gravel fans, generally below 3,000 ft.
    similar:
      Cylindropuntia fulgida: Taller and widely branched, with green fruit hanging in chains.
  - id: 159
    latin: Cylindropuntia fulgida
    name: Chain-fruit cholla
    other_names: [Jumping cholla, Hanging chain cholla]
    synonyms: [Opuntia fulgida]
    states: AZ NM
    frequency: common
    caution:
      touch: Loose joints, on the plant or on the ground, catch in skin and shoes with painful barbed spines.
    plant: {habit: [tree, shrub], height_ft: [4, 13], spread: 0.9, bare_trunk: 0.3, stems: 1, details: drooping}
    leaf: {color: gray-green}
    flower: {color: [pink, magenta], type: open, size_in: 1, petals: 8}
    fruit: {type: berry, color: [green], size_in: 1.4, ratio: 1.3, posture: hanging, details: [pear, beaded]}
    bark: {color: dark-brown}
    account:
      look_for: A small, droop-limbed cactus tree hung with chains of green fruit.
      description: The largest of the chollas forms thickets on the plains of south-central Arizona. Its fruit neither dries nor falls, and next year's flowers sprout from it, adding a link each season. The joints come off so readily that they seem to leap at passersby. Cactus wrens nest among them.
      size: Commonly 4 to 10 ft tall, reaching 13 ft, with a trunk about 6 in thick.
      leaves: Small and short-lived. Spines about 1 in long wear baggy, silvery or straw-colored sheaths.
      flowers: Pink to magenta and about 1 in wide, with a few swept-back petals, opening in late afternoon through the summer.
      fruit: Pear-shaped, spineless and 1 to 2 in long, linked in dangling, branching strings.
      bark: Blackish brown and scaly, losing its spines with age.
      twigs: Gray-green, lumpy joints 2 to 7 in long, clustered at the ends of the limbs.
      habitat: Sandy valley floors and lower slopes of the Sonoran Desert, up to about 4,000 ft.
    similar:
      Cylindropuntia bigelovii: Shorter and narrower, with denser spines and single yellow fruits.
      Cylindropuntia imbricata: Joints are firmly attached, and the knobby yellow fruit does not form chains.
  - id: 160
    latin: Cylindropuntia imbricata
    name: Tree cholla
    other_names: [Cane cholla, Walkingstick cholla]
    synonyms: [Opuntia imbricata, Cylindropuntia spinosior, Opuntia spinosior]
    states: AZ CO KS NM OK TX
    frequency: common
    caution:
      touch: The spines are barbed, and minute bristles on the joints and fruit work into the skin.
    plant: {height_ft: [3, 15], spread: 1, bare_trunk: 0.2, stems: 1}
    leaf: {color: gray-green}
    flower: {color: [magenta, pink, purple], size_in: 2.5, eye: yellow}
    fruit: {type: berry, color: [yellow, yellow-green], size_in: 1.4, ratio: 1.2, details: warty}
    bark: {color: dark-gray}
    account:
      look_for: Whorls of ropelike, spiny joints tipped with magenta flowers or knobby yellow fruit.
      description: The hardiest tall cactus, ranging north onto the plains of Colorado and Kansas and multiplying on heavily grazed range. In freezing weather its joints sag and turn purplish. Dead stems weather to hollow wooden tubes with a lattice of slots.
      size: Ordinarily 3 to 8 ft tall, sometimes 15 ft, on a short trunk.
      leaves: Fleshy pegs about ½ in long that drop from new growth by summer, leaving clusters of pale or pinkish spines up to 1 in long.
      flowers: Brilliant reddish purple and 2 to 3 in across, from May to July.
      fruit: Yellow or yellow-green, spineless, 1 to 1¾ in long and hollowed at the top. It lasts all winter and can pass for blossoms at a distance.
      bark: Dark gray and flaky on old trunks.
      twigs: Joints are firmly attached, 4 to 16 in long and about 1 in thick, with raised ridges that look braided.
      habitat: Shortgrass prairie, desert grassland and pinyon-juniper foothills, mostly from 2,500 to 7,500 ft.
    similar:
      Cylindropuntia acanthocarpa: Fruit is dry and spiny, and the flowers are yellow to brick red.
      Cylindropuntia fulgida: Green fruit hangs in chains, and the joints fall off easily.
