- id: 1335-birth-of-yi-seong-gye
  year: 1335
  calendar: gregorian
  lunarDate: { year: 1335, month: 10, day: 11 }
  placeIds: [tour-147656]
  source:
    dataset: kowiki-article
    reference: 조선 태조
  texts:
    ko:
      title: 이성계가 태어나다
      summary: 활 솜씨로 이름을 떨치고 훗날 조선을 세우는 이성계가 동북 변방에서 태어났습니다. 왕실은 가문의 본향인 전주에 경기전을 지어 그의 어진을 모셨습니다.
    en:
      title: Yi Seong-gye is born
      summary: Yi Seong-gye, the famed archer and general who would found the Joseon dynasty, was born on the northeastern frontier. His heirs built Gyeonggijeon in Jeonju, the family's ancestral home, to enshrine his portrait.
    ja:
      title: 李成桂の誕生
      summary: 弓の名手として知られ、後に朝鮮を建てる武将、李成桂が東北の辺境で生まれました。王室は一族の本貫である全州に慶基殿を建て、その肖像を祀りました。
    zh-Hans:
      title: 李成桂诞生
      summary: 以箭术闻名、后来建立朝鲜王朝的将领李成桂生于东北边陲。王室在家族的祖籍全州修建庆基殿，供奉他的御真。
    es:
      title: Nace Yi Seong-gye
      summary: Yi Seong-gye, el célebre arquero y general que fundaría la dinastía Joseon, nació en la frontera nororiental. Sus herederos levantaron Gyeonggijeon en Jeonju, cuna del linaje, para venerar su retrato.
    pt:
      title: Nasce Yi Seong-gye
      summary: Yi Seong-gye, o célebre arqueiro e general que fundaria a dinastia Joseon, nasceu na fronteira nordeste. Seus herdeiros ergueram Gyeonggijeon em Jeonju, berço da família, para venerar seu retrato.
    vi:
      title: Yi Seong-gye chào đời
      summary: Yi Seong-gye, vị tướng giỏi cung tên sau này lập ra triều Joseon, sinh ở vùng biên đông bắc. Con cháu ông dựng Gyeonggijeon tại quê tổ Jeonju để thờ chân dung ông.
    th:
      title: อีซองกเยถือกำเนิด
      summary: อีซองกเย แม่ทัพและนักธนูเลื่องชื่อผู้จะสถาปนาราชวงศ์โชซอน เกิดที่ชายแดนตะวันออกเฉียงเหนือ ทายาทสร้างคยองกีจอนในชอนจู ถิ่นต้นตระกูล เพื่อประดิษฐานพระบรมสาทิสลักษณ์
    id:
      title: Yi Seong-gye lahir
      summary: Yi Seong-gye, pemanah dan jenderal termasyhur yang kelak mendirikan Dinasti Joseon, lahir di perbatasan timur laut. Penerusnya membangun Gyeonggijeon di Jeonju, tanah leluhur keluarga, untuk menyemayamkan potretnya.
- id: 1374-king-gongmin-killed
  year: 1374
  calendar: gregorian
  lunarDate: { year: 1374, month: 9, day: 22 }
  placeIds: [tour-126510]
  source:
    dataset: kowiki-article
    reference: 고려 공민왕
  texts:
    ko:
      title: 공민왕, 시해되다
      summary: 원나라의 간섭에서 벗어나려 개혁을 펴던 고려 공민왕이 측근들에게 살해되었습니다. 고려를 이은 조선의 종묘에는 뜻밖에도 그와 왕비 노국공주를 모신 작은 신당이 있습니다.
    en:
      title: King Gongmin is murdered
      summary: Gongmin, the Goryeo king who had worked to shake off Mongol control, was killed by his own attendants. Unexpectedly, a small shrine to him and his Mongol queen stands inside Jongmyo, the ancestral shrine of the next dynasty.
    ja:
      title: 恭愍王が殺害される
      summary: 元の支配から脱しようと改革を進めた高麗の恭愍王が、側近に殺されました。次の王朝の祖廟である宗廟には、意外にも王とモンゴル出身の王妃を祀る小さな神堂があります。
    zh-Hans:
      title: 恭愍王遇弑
      summary: 力图摆脱元朝控制的高丽恭愍王被近侍杀害。出人意料的是，下一个王朝的宗庙里有一座供奉他和蒙古王妃的小神堂。
    es:
      title: Asesinan al rey Gongmin
      summary: Gongmin, el rey de Goryeo que quiso librarse del control mongol, murió a manos de sus servidores. Curiosamente, él y su reina mongola tienen una capilla en Jongmyo, santuario de la dinastía siguiente.
    pt:
      title: O rei Gongmin é assassinado
      summary: Gongmin, o rei de Goryeo que quis livrar-se do controle mongol, foi morto pelos próprios servidores. Curiosamente, ele e sua rainha mongol têm uma capela em Jongmyo, santuário da dinastia seguinte.
    vi:
      title: Vua Gongmin bị sát hại
      summary: Gongmin, vị vua Goryeo nỗ lực thoát ách Mông Cổ, bị cận thần giết. Điều bất ngờ là ông và vương hậu người Mông Cổ có một miếu nhỏ trong Jongmyo, tông miếu của triều đại sau.
    th:
      title: พระเจ้าคงมินถูกปลงพระชนม์
      summary: พระเจ้าคงมินแห่งโครยอผู้พยายามสลัดอำนาจมองโกลถูกคนใกล้ชิดปลงพระชนม์ น่าแปลกที่มีศาลเล็กของพระองค์กับมเหสีชาวมองโกลอยู่ในชงมโย ศาลบรรพชนของราชวงศ์ถัดมา
    id:
      title: Raja Gongmin dibunuh
      summary: Gongmin, raja Goryeo yang berupaya lepas dari kendali Mongol, dibunuh pengiringnya sendiri. Uniknya, kuil kecil baginya dan permaisuri Mongolnya berdiri di Jongmyo, kuil leluhur dinasti berikutnya.
- id: 1101-death-of-uicheon
  year: 1101
  calendar: gregorian
  lunarDate: { year: 1101, month: 10, day: 5 }
  placeIds: [tour-126369]
  source:
    dataset: kowiki-article
    reference: 의천
  texts:
    ko:
      title: 대각국사 의천, 입적하다
      summary: 고려의 왕자로 출가해 송나라에서 공부하고 천태종을 연 의천이 입적했습니다. 그가 크게 중창했다고 전하는 순천 선암사에는 보물로 지정된 그의 진영이 있습니다.
    en:
      title: The prince-monk Uicheon dies
      summary: Uicheon, a Goryeo prince who became a monk, studied in Song China and founded the Cheontae school, died in his forties. Seonamsa Temple, which he is credited with rebuilding, keeps a treasured portrait of him.
    ja:
      title: 大覚国師の義天が入寂
      summary: 高麗の王子に生まれて出家し、宋に学んで天台宗を開いた義天が四十代で亡くなりました。彼が再興したと伝わる仙岩寺には、宝物に指定された肖像画があります。
    zh-Hans:
      title: 大觉国师义天圆寂
      summary: 出身高丽王子、入宋求法并创立天台宗的义天圆寂，年仅四十多岁。相传由他重建的仙岩寺藏有他的画像，已被列为宝物。
    es:
      title: Muere el príncipe monje Uicheon
      summary: Murió con menos de cincuenta años Uicheon, príncipe de Goryeo que se hizo monje, estudió en la China Song y fundó la escuela Cheontae. El Templo Seonamsa, cuya reconstrucción se le atribuye, guarda un preciado retrato suyo.
    pt:
      title: Morre o príncipe monge Uicheon
      summary: Morreu na casa dos quarenta anos Uicheon, príncipe de Goryeo que se fez monge, estudou na China Song e fundou a escola Cheontae. O Templo Seonamsa, cuja reconstrução lhe é atribuída, guarda um precioso retrato seu.
    vi:
      title: Quốc sư Uicheon viên tịch
      summary: Uicheon, vương tử Goryeo xuất gia, du học nhà Tống và lập tông Thiên Thai, viên tịch khi chưa đầy năm mươi tuổi. Chùa Seonamsa, tương truyền do ngài trùng tu, còn giữ bức chân dung quý của ngài.
    th:
      title: พระอึยชอนมรณภาพ
      summary: อึยชอน เจ้าชายโครยอผู้ออกบวช ไปศึกษาที่จีนสมัยซ่ง และตั้งนิกายชอนแท มรณภาพในวัยสี่สิบกว่าปี วัดซอนอัมซาซึ่งเชื่อว่าท่านบูรณะเก็บรักษาภาพเหมือนล้ำค่าของท่านไว้
    id:
      title: Pangeran biksu Uicheon wafat
      summary: Uicheon, pangeran Goryeo yang menjadi biksu, belajar di Tiongkok Song, dan mendirikan aliran Cheontae, wafat pada usia empat puluhan. Kuil Seonamsa, yang konon ia bangun kembali, menyimpan potretnya yang berharga.
