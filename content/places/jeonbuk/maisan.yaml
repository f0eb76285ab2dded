id: tour-126235
region: jeonbuk
lat: 35.775509
lng: 127.417859
address: 전북특별자치도 진안군 진안읍 마이산로 130
importance: 3
category: nature
placeType: mountain
designation: scenic-site
isTop100: true
texts:
  ko:
    name: 마이산도립공원
    description: 진안고원 위로 솟은 두 봉우리가 말의 귀를 닮아 마이산이라 부르며, 하나는 암봉우리, 하나는 수봉우리로 여깁니다. 가까이서 보면 바위가 콘크리트처럼 자갈투성이인데, 옛 호수 바닥의 퇴적물이 굳은 뒤 솟아올랐기 때문입니다. 남쪽 절벽의 벌집 같은 구멍은 풍화가 파 놓은 것입니다. 그 아래 탑사에는 다듬지 않은 돌만으로 쌓은 탑 80여 기가 서 있으며, 이갑용이라는 수행자가 쌓았다고 전합니다. 남쪽 진입로에는 봄마다 늦은 벚꽃이 핍니다.
  en:
    name: Maisan Provincial Park
    description: Two peaks prick up from the Jinan plateau like a horse's ears, which gives Maisan its name; one is considered female, the other male. Up close, the rock is as full of pebbles as concrete, for it began as sediment in an ancient lake. Weathering has hollowed the southern cliffs into honeycombs. Beneath them, at Tapsa Temple, stand some eighty towers of uncut stone, traditionally credited to the hermit Yi Gap-yong. Late cherry blossoms line the southern approach each spring.
  ja:
    name: 馬耳山道立公園
    description: 鎮安高原にそびえる二つの峰が馬の耳に似ていることから馬耳山と呼ばれ、一方は雌、もう一方は雄の峰とされています。近くで見ると岩はコンクリートのように小石だらけです。太古の湖の堆積物が固まってできたためです。南側の崖には、風化が蜂の巣のような穴をうがちました。その下の塔寺には、自然石だけを積んだ80基ほどの塔が立ち、李甲用という行者が築いたと伝わります。春には南側の参道を遅咲きの桜が彩ります。
  zh-Hans:
    name: 马耳山道立公园
    description: 两座山峰从镇安高原上竖起，像一对马耳，山名由此而来，人们把一座称作雌峰，一座称作雄峰。走近看，岩壁像混凝土一样嵌满砾石，因为它原是远古湖底的沉积物。南侧峭壁上蜂窝般的孔洞，是风化留下的。崖下的塔寺里立着八十多座用天然石块垒成的石塔，相传出自隐士李甲用之手。每年春天，南侧的进山路上都会开满迟来的樱花。
  es:
    name: Parque Provincial Maisan
    description: Dos picos se yerguen sobre la meseta de Jinan como orejas de caballo, y eso significa Maisan; uno se considera hembra y el otro, macho. De cerca, la roca está tan llena de guijarros como el hormigón, pues nació del sedimento de un antiguo lago. La erosión ha horadado los paredones del sur como un panal. A sus pies, en el templo Tapsa, se alzan unas ochenta torres de piedra sin labrar, atribuidas al ermitaño Yi Gap-yong. Cada primavera, cerezos tardíos florecen en el acceso sur.
  pt:
    name: Parque Provincial Maisan
    description: Dois picos se erguem no planalto de Jinan como orelhas de cavalo, o que dá nome a Maisan; um é tido como fêmea, o outro como macho. De perto, a rocha é tão cheia de seixos quanto o concreto, pois nasceu do sedimento de um antigo lago. A erosão escavou os paredões do sul como favos de mel. Abaixo deles, no templo Tapsa, há cerca de oitenta torres de pedra bruta, atribuídas ao eremita Yi Gap-yong. A cada primavera, cerejeiras tardias florescem no acesso sul.
  vi:
    name: Công viên tỉnh Maisan
    description: Hai đỉnh núi vểnh lên trên cao nguyên Jinan như đôi tai ngựa, nên có tên Maisan; một đỉnh được coi là núi cái, đỉnh kia là núi đực. Nhìn gần, vách đá lổn nhổn sỏi như bê tông, vì vốn là trầm tích dưới đáy hồ cổ. Phong hóa đã khoét các vách phía nam thành hình tổ ong. Bên dưới, chùa Tapsa có khoảng tám mươi ngọn tháp xếp bằng đá không đẽo gọt, tương truyền do ẩn sĩ Yi Gap-yong dựng nên. Mỗi mùa xuân, anh đào nở muộn dọc lối vào phía nam.
  th:
    name: อุทยานจังหวัดมาอีซาน
    description: ยอดเขาสองยอดตั้งชันเหนือที่ราบสูงชินอันเหมือนหูม้า จึงได้ชื่อว่ามาอีซาน ยอดหนึ่งถือเป็นตัวเมียและอีกยอดเป็นตัวผู้ เมื่อดูใกล้จะเห็นเนื้อหินเต็มไปด้วยกรวดราวกับคอนกรีต เพราะเดิมเป็นตะกอนก้นทะเลสาบโบราณ หน้าผาด้านใต้ผุกร่อนจนเป็นโพรงคล้ายรังผึ้ง เบื้องล่างคือวัดทับซาซึ่งมีเจดีย์ราวแปดสิบองค์ก่อจากหินธรรมชาติ เล่ากันว่าเป็นฝีมือของผู้บำเพ็ญตนชื่ออีกับยง ทุกฤดูใบไม้ผลิ ซากุระที่บานช้ากว่าที่อื่นจะเรียงรายตามทางเข้าด้านใต้
  id:
    name: Taman Provinsi Maisan
    description: Dua puncak mencuat di dataran tinggi Jinan seperti telinga kuda, asal nama Maisan; yang satu dianggap betina, yang lain jantan. Dari dekat, batuannya penuh kerikil seperti beton, sebab berasal dari endapan danau purba. Pelapukan telah melubangi tebing selatannya hingga mirip sarang lebah. Di bawahnya, di Kuil Tapsa, berdiri sekitar delapan puluh menara dari batu alam yang konon disusun pertapa Yi Gap-yong. Setiap musim semi, sakura yang mekar belakangan menghiasi jalan masuk selatan.
