id: tour-2931995
region: chungbuk
lat: 36.976841
lng: 128.337193
address: 충청북도 단양군 옷바위길 8
importance: 3
category: nature
placeType: viewpoint
isTop100: true
texts:
  ko:
    name: 만천하스카이워크
    description: 남한강 절벽 꼭대기에 커다란 달걀을 비스듬히 세운 듯한 전망대가 있습니다. 아래 매표소에서 산 위로 이동한 뒤에는 계단 대신 완만한 나선형 길을 따라 오르므로, 한 바퀴 돌 때마다 시야가 넓어집니다. 맨 위에서는 유리 바닥을 깐 길 세 갈래가 허공으로 뻗어 있습니다. 끝에 서면 강물이 단양 읍내를 휘감는 모습과 그 너머 소백산 능선이 한눈에 들어옵니다. 내려올 때는 집와이어나 숲속을 달리는 알파인코스터를 고를 수도 있습니다.
  en:
    name: Mancheonha Skywalk
    description: On a cliff above the Namhangang River stands a lookout shaped like a great tilted egg. After the ride up from the ticket office, you climb a gentle spiral ramp instead of stairs, and the view widens with every turn. At the top, three glass-floored walkways reach out into thin air. From their tips you can see the river looping around the town of Danyang, with the long ridge of Sobaeksan beyond. A zip line and an alpine coaster offer livelier ways down the hill.
  ja:
    name: 満天下スカイウォーク
    description: 南漢江の崖の上に、大きな卵を斜めに立てたような展望台があります。ふもとの券売所から山上へ移動したあとは、階段ではなく緩やかならせんの通路を上るので、一周ごとに視界が開けます。最上部では、ガラスの床の通路が三本、宙へ突き出しています。先端に立つと、丹陽の町を巡る川と、その向こうの小白山の稜線を一望できます。帰りはジップラインや、森を走るアルパインコースターも選べます。
  zh-Hans:
    name: 满天下天空步道
    description: 南汉江的悬崖顶上，立着一座像斜放的巨蛋一样的观景台。从山下售票处乘车上来后，不用爬台阶，只需沿平缓的螺旋坡道前行，每转一圈，视野就开阔一分。顶层有三条玻璃步道伸向半空。站在尽头，可以看到江水环抱着丹阳城区，远处是小白山绵长的山脊。下山时，还可以选择高空滑索或穿林而过的山地滑车。
  es:
    name: Mirador Mancheonha
    description: Sobre un acantilado del río Namhangang se alza un mirador con forma de gran huevo inclinado. Tras el trayecto desde la taquilla, se sube por una suave rampa en espiral en vez de escaleras, y la vista se amplía a cada vuelta. Arriba, tres pasarelas con suelo de cristal se adentran en el vacío. Desde sus extremos se ve el río abrazando la localidad de Danyang y, detrás, la larga cresta del Sobaeksan. Una tirolina y un trineo sobre raíles ofrecen descensos más emocionantes.
  pt:
    name: Mirante Mancheonha
    description: Sobre um penhasco do rio Namhangang ergue-se um mirante em forma de grande ovo inclinado. Após o trajeto desde a bilheteria, você sobe por uma suave rampa em espiral, em vez de escadas, e a vista se amplia a cada volta. No topo, três passarelas com piso de vidro avançam sobre o vazio. Das pontas se vê o rio abraçando a cidade de Danyang e, atrás, a longa crista do Sobaeksan. Uma tirolesa e um trenó sobre trilhos oferecem descidas mais emocionantes.
  vi:
    name: Đài ngắm cảnh Mancheonha
    description: Trên vách đá bên sông Namhangang có một đài quan sát giống quả trứng khổng lồ đặt nghiêng. Sau chặng xe từ quầy vé lên núi, bạn đi theo dốc xoắn ốc thoai thoải thay cho bậc thang, mỗi vòng tầm nhìn lại rộng thêm. Trên cùng, ba lối đi sàn kính vươn ra giữa không trung. Từ đầu lối, bạn thấy dòng sông ôm lấy thị trấn Danyang, phía sau là sống núi Sobaeksan. Khi xuống, có thể chọn đu dây hoặc xe trượt trên ray xuyên rừng.
  th:
    name: มันชอนฮาสกายวอล์ก
    description: บนหน้าผาเหนือแม่น้ำนัมฮันกังมีหอชมวิวรูปร่างเหมือนไข่ยักษ์วางเอียง หลังนั่งรถขึ้นมาจากจุดขายตั๋ว คุณจะเดินตามทางลาดวนแทนบันได และทิวทัศน์จะกว้างขึ้นทุกรอบ ชั้นบนสุดมีทางเดินพื้นกระจกสามสายยื่นออกไปกลางอากาศ จากปลายทางจะเห็นแม่น้ำโอบเมืองทันยัง โดยมีสันเขาโซแบ็กซานอยู่เบื้องหลัง ขาลงเลือกเพิ่มความตื่นเต้นด้วยซิปไลน์หรือรถรางเลื่อนผ่านป่าได้
  id:
    name: Anjungan Kaca Mancheonha
    description: Di atas tebing Sungai Namhangang berdiri menara pandang berbentuk telur raksasa yang miring. Setelah berkendara naik dari loket, Anda meniti jalur spiral yang landai, bukan tangga, dan pemandangan meluas pada setiap putaran. Di puncak, tiga anjungan berlantai kaca menjulur ke udara. Dari ujungnya tampak sungai melingkari kota Danyang, dengan punggung Gunung Sobaeksan di kejauhan. Luncur gantung dan kereta luncur rel menawarkan cara turun yang lebih seru.
