id: tour-1627027
region: chungnam
lat: 36.119245
lng: 127.083715
address: 충청남도 논산시 연무읍 금곡리
importance: 2
category: history
placeType: tomb
designation: provincial-heritage
era: goryeo
texts:
  ko:
    name: 견훤왕릉
    description: 나라를 세우고, 그 나라를 제 손으로 무너뜨린 왕이 이 언덕에 잠들어 있다고 전합니다. 신라의 군인이었던 견훤은 892년 스스로 왕이 되었고, 전주에 도읍을 정해 후백제를 열었습니다. 사십여 년 뒤 맏아들에게 왕위를 빼앗기자 오랜 맞수인 고려의 왕건에게 몸을 맡기고 아들을 치는 싸움에 나섰습니다. 936년 숨을 거두며 전주가 그립다는 말을 남겨 그쪽을 향해 묻혔다고 합니다. 커다란 봉분 앞에는 1970년 후손들이 세운 비석 하나가 서 있습니다.
  en:
    name: Tomb of King Gyeon Hwon
    description: A king who founded a state and then helped destroy it is said to lie on this hill. Gyeon Hwon, a Silla soldier, rose in revolt in 892 and made Jeonju the capital of Later Baekje. Deposed by his eldest son four decades later, he fled to his old rival, Wang Geon of Goryeo, and marched against his own kingdom. He died in 936, reportedly longing for Jeonju, and was buried facing it. Before the great mound stands a stele raised by his descendants in 1970.
  ja:
    name: 甄萱王陵
    description: 国を建て、その国を自らの手で滅ぼした王が、この丘に眠ると伝わります。新羅の軍人だった甄萱は892年に挙兵し、全州を都として後百済を開きました。四十年余り後に長男に王位を奪われると、宿敵だった高麗の王建のもとへ逃れ、自分の国を討つ戦に加わります。936年、全州が恋しいと言い残して亡くなり、その方角に向けて葬られたといいます。大きな墳丘の前には、1970年に子孫が建てた石碑が立っています。
  zh-Hans:
    name: 甄萱王陵
    description: 相传这座山丘上长眠着一位亲手建国、又亲手灭国的君王。甄萱原是新罗军人，892年起兵，后定都全州，建立后百济。四十多年后他被长子夺去王位，便投奔宿敌高丽的王建，随军讨伐自己的国家。936年他临终时据说仍思念全州，因此墓朝着全州的方向。高大的坟丘前立着一块后人于1970年所建的石碑。
  es:
    name: Tumba del rey Gyeon Hwon
    description: Se dice que en esta colina yace un rey que fundó un Estado y luego ayudó a destruirlo. Gyeon Hwon, soldado de Silla, se alzó en 892 e hizo de Jeonju la capital de Baekje Posterior. Depuesto por su hijo mayor cuatro décadas después, acudió a su viejo rival, Wang Geon de Goryeo, y marchó contra su propio reino. Murió en 936, al parecer añorando Jeonju, y fue enterrado mirando hacia ella. Ante el gran túmulo hay una estela erigida por sus descendientes en 1970.
  pt:
    name: Túmulo do rei Gyeon Hwon
    description: Diz-se que nesta colina jaz um rei que fundou um Estado e depois ajudou a destruí-lo. Gyeon Hwon, soldado de Silla, rebelou-se em 892 e fez de Jeonju a capital de Baekje Posterior. Deposto pelo filho mais velho quatro décadas depois, recorreu ao velho rival, Wang Geon de Goryeo, e marchou contra o próprio reino. Morreu em 936, ao que se conta com saudade de Jeonju, e foi sepultado voltado para ela. Diante do grande monte há uma estela erguida por seus descendentes em 1970.
  vi:
    name: Lăng vua Gyeon Hwon
    description: Tương truyền ngọn đồi này là nơi yên nghỉ của vị vua đã dựng nước rồi lại góp tay diệt chính nước mình. Vốn là quân nhân Silla, Gyeon Hwon dấy binh năm 892 và chọn Jeonju làm kinh đô Hậu Baekje. Hơn bốn mươi năm sau, bị con trưởng cướp ngôi, ông chạy sang với đối thủ cũ là Wang Geon của Goryeo rồi theo quân đi đánh con. Ông mất năm 936, nghe nói vẫn nhớ Jeonju nên được chôn hướng về đó. Trước gò mộ lớn có tấm bia do con cháu dựng năm 1970.
  th:
    name: สุสานพระเจ้าคยอนฮวอน
    description: เล่ากันว่าเนินเขานี้เป็นที่ฝังกษัตริย์ผู้ก่อตั้งอาณาจักรแล้วช่วยทำลายมันด้วยพระองค์เอง คยอนฮวอนเคยเป็นทหารชิลลา ก่อการใน ค.ศ. 892 และตั้งชอนจูเป็นเมืองหลวงของแพ็กเจยุคหลัง กว่าสี่สิบปีต่อมาพระองค์ถูกโอรสองค์โตชิงบัลลังก์ จึงหนีไปพึ่งวังกอนแห่งโครยอคู่ปรับเก่าและร่วมทัพตีอาณาจักรของตน พระองค์สวรรคตใน ค.ศ. 936 ว่ากันว่ายังทรงคิดถึงชอนจู สุสานจึงหันไปทางนั้น หน้าเนินใหญ่มีศิลาจารึกที่ลูกหลานตั้งไว้เมื่อ ค.ศ. 1970
  id:
    name: Makam Raja Gyeon Hwon
    description: Konon di bukit ini terbaring raja yang mendirikan negara lalu ikut menghancurkannya. Gyeon Hwon, seorang prajurit Silla, memberontak pada 892 dan menjadikan Jeonju ibu kota Baekje Akhir. Setelah digulingkan putra sulungnya empat dasawarsa kemudian, ia lari kepada saingan lamanya, Wang Geon dari Goryeo, dan ikut menyerbu kerajaannya sendiri. Ia wafat pada 936, kabarnya sambil merindukan Jeonju, lalu dimakamkan menghadap ke sana. Di depan gundukan besar berdiri prasasti yang didirikan keturunannya pada 1970.
