id: tour-2648073
region: gyeongnam
lat: 34.856821
lng: 128.578099
address: 경상남도 거제시 거제면 거제남서로 3595
importance: 2
category: nature
placeType: garden
isTop100: true
closedWeekdays: [wednesday]
texts:
  ko:
    name: 거제식물원
    description: 조선소로 이름난 섬의 들판에 달걀을 반으로 자른 듯한 유리 돔이 놓여 있습니다. 정글돔이라 불리는 이 온실은 삼각형 유리 7,472장을 이어 붙였고, 가장 높은 곳이 30미터에 이릅니다. 안에서는 300여 종, 1만 그루의 열대 식물이 자라 한겨울에도 공기가 덥고 촉촉합니다. 바위 계곡과 선인장 정원, 빛의 동굴을 지나 공중 산책로에 오르면 야자나무를 위에서 내려다볼 수 있습니다. 비 오는 날에도 둘러보기 좋습니다.
  en:
    name: Geoje Botanic Garden
    description: On an island known for shipyards, a glass dome lies in the fields like half an enormous egg. Called the Jungle Dome, it is pieced together from 7,472 triangular panes and rises to thirty metres. Ten thousand tropical plants of some three hundred species grow inside, where the air stays warm and damp even in midwinter. Pass through the rock valley, the cactus garden and the cave of lights, then climb the elevated walkway to look down on the palms. It is a good choice for a rainy day.
  ja:
    name: 巨済植物園
    description: 造船で知られる島の野原に、巨大な卵を半分に切ったようなガラスのドームがあります。ジャングルドームと呼ばれるこの温室は、三角形のガラス7472枚をつなぎ合わせたもので、高さは30メートルに達します。中では約300種、1万本の熱帯植物が育ち、真冬でも空気は暖かく湿っています。岩の谷やサボテン園、光の洞窟を抜けて空中の歩道に上がると、ヤシの木を上から見下ろせます。雨の日にもおすすめです。
  zh-Hans:
    name: 巨济植物园
    description: 在这座以造船闻名的岛上，田野间卧着一座玻璃穹顶，宛如半个巨蛋。这座名为“丛林穹顶”的温室由7472块三角形玻璃拼成，最高处达三十米。里面生长着三百多种、一万株热带植物，即使在隆冬，空气也温暖湿润。穿过岩石峡谷、仙人掌园和光之洞窟，再登上空中步道，就能从高处俯看棕榈树。遇上雨天，来这里也很合适。
  es:
    name: Jardín Botánico de Geoje
    description: En una isla conocida por sus astilleros, una cúpula de cristal descansa en el campo como medio huevo gigante. La llaman Jungle Dome, se compone de 7472 paneles triangulares y alcanza los treinta metros. Dentro crecen diez mil plantas tropicales de unas trescientas especies, en un aire cálido y húmedo incluso en pleno invierno. Atraviese el valle de rocas, el jardín de cactus y la cueva de luces, y suba a la pasarela para ver las palmeras desde arriba. Es un buen plan para un día de lluvia.
  pt:
    name: Jardim Botânico de Geoje
    description: Numa ilha conhecida pelos estaleiros, uma cúpula de vidro repousa no campo como metade de um ovo gigante. Chamada de Jungle Dome, ela é feita de 7.472 painéis triangulares e chega a trinta metros de altura. Lá dentro crescem dez mil plantas tropicais de cerca de trezentas espécies, num ar quente e úmido mesmo no auge do inverno. Passe pelo vale de rochas, pelo jardim de cactos e pela gruta de luzes, e suba à passarela para ver as palmeiras do alto. É um bom programa para dias de chuva.
  vi:
    name: Vườn thực vật Geoje
    description: Trên hòn đảo nổi tiếng về đóng tàu, một mái vòm kính nằm giữa đồng như nửa quả trứng khổng lồ. Nhà kính mang tên Jungle Dome này được ghép từ 7.472 tấm kính tam giác và cao tới ba mươi mét. Bên trong có mười nghìn cây nhiệt đới thuộc khoảng ba trăm loài, không khí ấm ẩm ngay giữa mùa đông. Hãy đi qua thung lũng đá, vườn xương rồng và hang ánh sáng, rồi lên lối đi trên cao để nhìn xuống tán cọ. Đây là lựa chọn hay cho ngày mưa.
  th:
    name: สวนพฤกษศาสตร์คอเจ
    description: บนเกาะที่ขึ้นชื่อเรื่องอู่ต่อเรือ มีโดมแก้ววางอยู่กลางทุ่งเหมือนไข่ยักษ์ผ่าครึ่ง เรือนกระจกชื่อจังเกิลโดมนี้ประกอบจากกระจกสามเหลี่ยม 7,472 แผ่น และสูงถึงสามสิบเมตร ภายในมีพืชเขตร้อนหนึ่งหมื่นต้นจากราวสามร้อยชนิด อากาศอุ่นชื้นแม้กลางฤดูหนาว เดินผ่านหุบหิน สวนกระบองเพชร และถ้ำแสง แล้วขึ้นทางเดินลอยฟ้าเพื่อมองยอดปาล์มจากด้านบน ที่นี่เหมาะสำหรับวันฝนตกด้วย
  id:
    name: Kebun Raya Geoje
    description: Di pulau yang terkenal dengan galangan kapalnya, sebuah kubah kaca terletak di tengah ladang seperti separuh telur raksasa. Rumah kaca bernama Jungle Dome ini tersusun dari 7.472 panel segitiga dan tingginya mencapai tiga puluh meter. Sepuluh ribu tanaman tropis dari sekitar tiga ratus jenis tumbuh dalam udara yang hangat dan lembap bahkan pada musim dingin. Lewati lembah batu, taman kaktus, dan gua cahaya, lalu naiki titian layang untuk melihat palem dari atas. Tempat ini cocok saat hujan.
