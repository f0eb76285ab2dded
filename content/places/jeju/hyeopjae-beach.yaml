id: tour-127490
region: jeju
lat: 33.393746
lng: 126.239431
address: 제주특별자치도 제주시 한림읍 한림로 329-10
importance: 3
category: nature
placeType: beach
texts:
  ko:
    name: 협재해수욕장
    description: 물빛이 유난히 밝은 까닭은 모래에 있습니다. 잘게 부서진 조개껍데기가 섞인 흰 바닥이 얕은 물 아래로 멀리까지 이어져 햇빛을 되비춥니다. 그 사이로 검은 용암 바위가 뻗어 있고, 썰물 때면 아이들이 게와 고둥을 들여다보기 좋은 웅덩이가 생깁니다. 정면의 섬은 작은 화산인 비양도로, 가까운 한림항에서 배가 다닙니다. 솔숲을 따라 남서쪽으로 걸으면 금능해변이 이어지며, 저녁에는 두 해변 모두에서 바다로 지는 해를 볼 수 있습니다.
  en:
    name: Hyeopjae Beach
    description: The secret of this turquoise water is the sand. Rich in crushed seashell, it stretches far out beneath the shallows and throws the sunlight back. Tongues of black lava cross the white shore, and low tide leaves pools where children can watch crabs and sea snails. The island straight ahead is Biyangdo, a small volcano reached by boat from nearby Hallim harbour. Walk southwest past the pines to adjoining Geumneung Beach. From either shore, you can watch the sun go down over the sea.
  ja:
    name: 挟才海水浴場
    description: 海の色がひときわ明るい理由は砂にあります。細かく砕けた貝殻の混じる白い砂地が遠浅の海底に続き、日差しを照り返すのです。白い浜には黒い溶岩が伸び、引き潮になると、子どもがカニや巻き貝を観察できる潮だまりが現れます。正面の島は小さな火山の飛揚島で、近くの翰林港から船が出ています。松林に沿って南西へ歩くと、隣の金陵海岸に続きます。夕方には、どちらの浜からも海に沈む夕日を眺められます。
  zh-Hans:
    name: 挟才海水浴场
    description: 这里的海水格外明亮，秘密就在沙子里。混有大量贝壳碎屑的白沙在浅水下远远铺开，把阳光反射上来。黑色熔岩伸入白色沙滩，退潮后留下一个个水洼，孩子们可以在里面观察螃蟹和海螺。正前方的飞扬岛是一座小火山，从附近的翰林港乘船可达。沿松林向西南走，就到了相连的金陵海滩。傍晚时分，在两处海滩都能看到夕阳沉入大海。
  es:
    name: Playa de Hyeopjae
    description: El secreto de esta agua turquesa está en la arena. Rica en conchas trituradas, se extiende muy lejos bajo el agua somera y devuelve la luz del sol. Lenguas de lava negra cruzan la orilla blanca, y la bajamar deja charcas donde los niños observan cangrejos y caracolas. La isla de enfrente es Biyangdo, un pequeño volcán al que se llega en barco desde el cercano puerto de Hallim. Camine al suroeste junto a los pinos hasta la vecina playa de Geumneung. Desde ambas se ve ponerse el sol sobre el mar.
  pt:
    name: Praia de Hyeopjae
    description: O segredo desta água turquesa está na areia. Rica em conchas trituradas, ela avança longe sob o mar raso e devolve a luz do sol. Línguas de lava negra cruzam a orla branca, e a maré baixa deixa poças onde as crianças observam caranguejos e caramujos. A ilha em frente é Biyangdo, um pequeno vulcão aonde se chega de barco a partir do vizinho porto de Hallim. Caminhe para sudoeste, ao lado dos pinheiros, até a praia de Geumneung. Das duas se vê o sol se pôr no mar.
  vi:
    name: Bãi biển Hyeopjae
    description: Bí mật của làn nước xanh ngọc này nằm ở cát. Lẫn nhiều vụn vỏ sò, cát trắng trải xa dưới làn nước nông và hắt nắng trở lại. Những dải dung nham đen vắt qua bờ cát, và khi triều rút, các vũng nước hiện ra cho trẻ em ngắm cua, ốc. Hòn đảo trước mặt là Biyangdo, một núi lửa nhỏ có thể đến bằng tàu từ cảng Hallim gần đó. Đi về tây nam dọc rừng thông là tới bãi Geumneung liền kề. Từ cả hai bãi, bạn đều có thể ngắm mặt trời lặn xuống biển.
  th:
    name: หาดฮยอพแจ
    description: เคล็ดลับของน้ำทะเลสีฟ้าอมเขียวที่นี่อยู่ที่ทราย ซึ่งมีเปลือกหอยป่นปนอยู่มาก ทอดไกลใต้น้ำตื้นและสะท้อนแดดกลับขึ้นมา แนวลาวาสีดำพาดผ่านหาดขาว และเมื่อน้ำลงจะเหลือแอ่งให้เด็ก ๆ ดูปูกับหอย เกาะตรงหน้าคือพียังโด ภูเขาไฟลูกเล็กที่นั่งเรือไปได้จากท่าฮัลลิมใกล้ ๆ หากเดินเลียบป่าสนไปทางตะวันตกเฉียงใต้จะถึงหาดคึมนึงที่อยู่ติดกัน ทั้งสองหาดมองเห็นพระอาทิตย์ตกลงทะเล
  id:
    name: Pantai Hyeopjae
    description: Rahasia air berwarna pirus ini ada pada pasirnya. Pasir yang kaya pecahan kerang terhampar jauh di bawah air dangkal dan memantulkan sinar matahari. Lidah lava hitam melintasi pantai putih, dan air surut meninggalkan kolam tempat anak-anak mengamati kepiting serta siput laut. Pulau di depan adalah Biyangdo, gunung api kecil yang dicapai dengan kapal dari pelabuhan Hallim di dekat sini. Berjalanlah ke barat daya melewati pinus menuju Pantai Geumneung. Dari kedua pantai, Anda dapat melihat matahari terbenam di laut.
