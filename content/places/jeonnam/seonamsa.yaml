id: tour-126369
region: jeonnam
lat: 34.99654
lng: 127.331118
address: 전남 순천시 승주읍 선암사길 450
importance: 3
category: history
placeType: temple
designation: historic-site
worldHeritageId: 1562
texts:
  ko:
    name: 선암사
    description: 절에 닿기 전, 숲길의 돌다리 승선교에서 걸음을 멈춰 보시기 바랍니다. 무지개 모양의 아치 안에 누각이 액자처럼 담깁니다. 조계산 동쪽 기슭의 선암사는 9세기에 도선국사가 세웠다고 전하며, 세계유산에 오른 일곱 산사 가운데 하나입니다. 빛바랜 전각과 작은 뜰, 연못이 이어져 오래된 마을을 걷는 듯합니다. 이른 봄에는 수백 년 된 매화가 돌담 곁에 피고, 절 뒤에는 차밭이 있습니다. 나무로 지은 뒷간까지 문화유산으로 보호받습니다.
  en:
    name: Seonamsa Temple
    description: Before reaching the temple, pause on the forest path at Seungseongyo, a stone bridge whose arch frames the pavilion upstream. Seonamsa, on the eastern side of Mount Jogyesan, is attributed to the ninth-century monk Doseon and is one of seven mountain monasteries listed as World Heritage. Its faded halls, small courtyards and ponds feel like an old village. Centuries-old plum trees flower beside the walls in early spring, and tea grows behind the buildings. Even the wooden latrine is protected heritage.
  ja:
    name: 仙巌寺
    description: 寺に着く前に、森の道にかかる石橋、昇仙橋で足を止めてみてください。アーチが額縁のように上流の楼閣を収めます。曹渓山の東麓にある仙巌寺は、9世紀に僧の道詵が開いたと伝わり、世界遺産に登録された七つの山寺の一つです。色あせたお堂と小さな庭、池が続き、古い村を歩いているようです。早春には樹齢数百年の梅が石塀のそばに咲き、裏手には茶畑があります。木造の厠までもが文化遺産として守られています。
  zh-Hans:
    name: 仙岩寺
    description: 到达寺院之前，请在林间小路上的石桥升仙桥停一停，桥拱恰好像画框一样框住上游的楼阁。仙岩寺位于曹溪山东麓，相传由9世纪的道诜国师创建，是列入世界遗产的七座山寺之一。褪色的殿阁、小巧的庭院和池塘彼此相连，走在其间就像走进古老的村落。早春时，数百年树龄的梅花在石墙边开放，寺后还有茶园。就连木造的茅厕也是受保护的文化遗产。
  es:
    name: Templo Seonamsa
    description: Antes de llegar al templo, deténgase en el camino del bosque ante Seungseongyo, un puente de piedra cuyo arco enmarca el pabellón río arriba. Seonamsa, en la falda oriental del monte Jogyesan, se atribuye al monje Doseon, del siglo noveno, y es uno de los siete monasterios de montaña declarados Patrimonio Mundial. Sus salones descoloridos, patios pequeños y estanques recuerdan una vieja aldea. Ciruelos centenarios florecen junto a las tapias al empezar la primavera, y detrás crece el té. Hasta la letrina de madera es patrimonio protegido.
  pt:
    name: Templo Seonamsa
    description: Antes de chegar ao templo, pare na trilha da floresta diante de Seungseongyo, uma ponte de pedra cujo arco emoldura o pavilhão rio acima. Seonamsa, na encosta leste do monte Jogyesan, é atribuído ao monge Doseon, do século nono, e é um dos sete mosteiros de montanha declarados Patrimônio Mundial. Os salões desbotados, pequenos pátios e lagos lembram uma velha aldeia. Ameixeiras centenárias florescem junto aos muros no início da primavera, e nos fundos cresce chá. Até a latrina de madeira é patrimônio protegido.
  vi:
    name: Chùa Seonamsa
    description: Trước khi đến chùa, hãy dừng chân trên đường rừng bên cầu đá Seungseongyo, nơi vòm cầu đóng khung tòa lầu phía thượng nguồn. Seonamsa nằm ở sườn đông núi Jogyesan, tương truyền do nhà sư Doseon lập vào thế kỷ thứ chín, và là một trong bảy sơn tự được ghi danh Di sản Thế giới. Những điện thờ phai màu, sân nhỏ và ao nước khiến chùa giống một ngôi làng cổ. Đầu xuân, các cây mơ hàng trăm tuổi nở hoa bên tường, sau chùa là vườn chè. Ngay cả nhà vệ sinh bằng gỗ cũng là di sản được bảo vệ.
  th:
    name: วัดซอนัมซา
    description: ก่อนถึงวัด ลองหยุดที่สะพานหินซึงซอนกโยริมทางในป่า ช่องโค้งของสะพานล้อมศาลาทางต้นน้ำไว้ราวกับกรอบภาพ วัดซอนัมซาอยู่เชิงเขาโชกเยซานด้านตะวันออก เล่ากันว่าพระโทซอนสร้างขึ้นในศตวรรษที่เก้า และเป็นหนึ่งในวัดบนภูเขาเจ็ดแห่งที่เป็นมรดกโลก วิหารสีซีด ลานเล็ก และสระน้ำทำให้รู้สึกเหมือนเดินในหมู่บ้านเก่า ต้นฤดูใบไม้ผลิ บ๊วยอายุหลายร้อยปีจะบานริมกำแพง ส่วนหลังวัดมีไร่ชา แม้แต่ส้วมไม้ของวัดก็ได้รับการคุ้มครองเป็นมรดกวัฒนธรรม
  id:
    name: Kuil Seonamsa
    description: Sebelum tiba di kuil, berhentilah di jalan hutan dekat Seungseongyo, jembatan batu yang lengkungnya membingkai paviliun di hulu. Seonamsa, di kaki timur Gunung Jogyesan, konon didirikan biksu Doseon pada abad kesembilan dan termasuk tujuh biara gunung yang menjadi Warisan Dunia. Aula yang pudar, halaman kecil, dan kolamnya terasa seperti desa tua. Pohon prem berusia ratusan tahun berbunga di sisi tembok pada awal musim semi, dan teh tumbuh di belakang bangunan. Bahkan jamban kayunya pun dilindungi sebagai cagar budaya.
