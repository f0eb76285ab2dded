id: tour-128834
region: jeonnam
lat: 35.327758
lng: 126.985559
address: 전남 담양군 담양읍 죽녹원로 119
importance: 3
category: nature
placeType: forest
isTop100: true
petPolicy: partial
texts:
  ko:
    name: 죽녹원
    description: 담양은 오랫동안 바구니와 부채, 참빗을 만들어 온 대나무의 고장입니다. 플라스틱에 죽세공이 밀려난 뒤, 2003년 약 16헥타르의 대밭 언덕이 걷는 숲으로 새로 문을 열었습니다. 여덟 갈래 산책로는 모두 합쳐 2킬로미터 남짓입니다. 잠시 멈춰 서면 댓잎 스치는 소리와 속 빈 줄기가 부딪치는 소리가 들립니다. 대나무 아래의 키 작은 나무는 차나무로, 댓잎의 이슬을 먹고 자란다 하여 그 차를 죽로차라 부릅니다. 전망대에서는 강둑의 관방제림이 내려다보입니다.
  en:
    name: Juknokwon Bamboo Forest
    description: Damyang long lived from bamboo, making baskets, fans and fine combs. After plastic displaced the craft, this hillside of about sixteen hectares opened in 2003 as a forest for walking. Its eight paths total a little over two kilometres. Stop for a moment to hear leaves rustle and hollow stems knock together overhead. The low shrubs beneath them are tea plants, said to drink the drops that fall from above, hence the name bamboo dew tea. The lookout faces Gwanbangjerim's old riverside trees.
  ja:
    name: 竹緑苑
    description: 潭陽は古くから、かごや扇、すき櫛を作ってきた竹の里です。竹細工がプラスチックに押されたのち、約16ヘクタールの竹山が2003年に散策の森として生まれ変わりました。八つの小道は合わせて2キロメートル余りです。少し立ち止まると、葉ずれの音や、中空の幹が触れ合う音が聞こえます。竹の下の低い木は茶の木で、竹の葉の露を受けて育つことから、そのお茶は竹露茶と呼ばれます。展望台からは、川沿いの官防堤林の古木を見渡せます。
  zh-Hans:
    name: 竹绿苑
    description: 潭阳自古是竹乡，以制作竹篮、扇子和篦子为生。竹器被塑料取代后，这片约十六公顷的竹山于2003年辟为供人漫步的园林。八条小径加起来两公里多。不妨驻足片刻，听竹叶沙沙作响，空心的竹竿在头顶轻轻相碰。竹下的矮树是茶树，相传靠竹叶滴落的露水滋养，所产的茶因此叫竹露茶。从观景台可以俯瞰河堤上官防堤林的古树。
  es:
    name: Bosque de Bambú Juknokwon
    description: Damyang vivió mucho tiempo del bambú, con el que hacía cestas, abanicos y peines finos. Cuando el plástico desplazó el oficio, esta ladera de unas dieciséis hectáreas renació en 2003 como bosque de paseo. Sus ocho senderos suman poco más de dos kilómetros. Deténgase a oír el roce de las hojas y el golpeteo de las cañas huecas. Los arbustos bajos son plantas de té que, según dicen, beben las gotas caídas de arriba; de ahí el té de rocío de bambú. El mirador da a los viejos árboles ribereños de Gwanbangjerim.
  pt:
    name: Bosque de Bambu Juknokwon
    description: Damyang viveu por muito tempo do bambu, fazendo cestos, leques e pentes finos. Depois que o plástico tomou o lugar do ofício, esta encosta de uns dezesseis hectares renasceu em 2003 como bosque para caminhadas. Suas oito trilhas somam pouco mais de dois quilômetros. Pare para ouvir o farfalhar das folhas e as batidas dos colmos ocos. Os arbustos baixos são pés de chá que, dizem, bebem as gotas caídas do alto; daí o chá de orvalho de bambu. O mirante dá para as velhas árvores ribeirinhas de Gwanbangjerim.
  vi:
    name: Rừng tre Juknokwon
    description: Damyang từ lâu sống nhờ tre, làm giỏ, quạt và lược bí. Khi đồ nhựa lấn át nghề cũ, sườn đồi rộng khoảng mười sáu hecta này mở cửa năm 2003 thành khu rừng để dạo bộ. Tám lối đi dài tổng cộng hơn hai kilômét. Hãy dừng một lát nghe lá xào xạc và những thân tre rỗng gõ vào nhau trên đầu. Bụi cây thấp bên dưới là cây chè, được cho là lớn lên nhờ sương rơi từ lá tre, nên có tên trà sương tre. Từ đài quan sát có thể nhìn xuống hàng cổ thụ Gwanbangjerim ven sông.
  th:
    name: ป่าไผ่ชุงนกวอน
    description: ทัมยังเลี้ยงชีพด้วยไผ่มานาน ทั้งสานตะกร้า ทำพัด และทำหวีเสนียด เมื่อพลาสติกเข้ามาแทนงานฝีมือ เนินเขาราวสิบหกเฮกตาร์นี้จึงเปิดเป็นป่าสำหรับเดินเล่นใน ค.ศ. 2003 ทางเดินแปดสายยาวรวมกันสองกิโลเมตรเศษ ลองหยุดฟังเสียงใบไผ่เสียดสีและลำไผ่กลวงกระทบกันเหนือศีรษะ ไม้พุ่มเตี้ยข้างล่างคือต้นชา ซึ่งว่ากันว่าโตด้วยหยดน้ำจากใบไผ่ จึงเรียกว่าชาน้ำค้างไผ่ จากจุดชมวิวจะมองเห็นแนวไม้เก่าแก่ริมน้ำของควันบังเจริม
  id:
    name: Hutan Bambu Juknokwon
    description: Damyang lama hidup dari bambu, membuat keranjang, kipas, dan sisir halus. Setelah plastik menggusur kerajinan itu, lereng seluas kira-kira enam belas hektare ini dibuka pada 2003 sebagai hutan untuk berjalan-jalan. Delapan jalurnya berjumlah dua kilometer lebih. Berhentilah sejenak untuk mendengar desir daun dan ketukan batang berongga di atas kepala. Semak rendah di bawahnya adalah tanaman teh yang konon meminum tetesan dari atas, sehingga disebut teh embun bambu. Gardu pandangnya menghadap pepohonan tua Gwanbangjerim di tepi sungai.
