- id: 1950-korean-war-begins
  year: 1950
  calendar: gregorian
  placeIds: [tour-130431, tour-126195]
  source:
    dataset: wikidata
    reference: Q8663
  texts:
    ko:
      title: '6·25 전쟁 발발'
      summary: 일요일 새벽 북한군이 38선을 넘어 남침하면서, 수백만 명이 죽거나 다치고 수많은 가족이 갈라진 3년의 전쟁이 시작되었습니다. 서울 전쟁기념관의 회랑에는 국군과 유엔군 전사자의 이름이 새겨져 있습니다.
    en:
      title: The Korean War begins
      summary: At dawn on a Sunday, North Korean forces invaded across the 38th parallel, starting a three-year war that killed or wounded millions and divided countless families. The names of South Korean and United Nations dead line the galleries of the War Memorial in Seoul.
    ja:
      title: 朝鮮戦争が勃発
      summary: 日曜日の未明、北朝鮮軍が38度線を越えて侵攻し、数百万人が死傷して無数の家族が引き裂かれる3年間の戦争が始まりました。ソウルの戦争記念館の回廊には、韓国軍と国連軍の戦死者の名が刻まれています。
    zh-Hans:
      title: 朝鲜战争爆发
      summary: 星期日凌晨，朝鲜人民军越过三八线南侵，一场造成数百万人伤亡、无数家庭离散的三年战争由此开始。首尔战争纪念馆的回廊里，刻着韩国军队和联合国军阵亡者的姓名。
    es:
      title: Estalla la guerra de Corea
      summary: Un domingo al alba, las fuerzas norcoreanas invadieron el Sur por el paralelo 38 e iniciaron tres años de guerra, con millones de muertos y heridos e incontables familias separadas. Los nombres de los caídos surcoreanos y de la ONU cubren las galerías del Memorial de la Guerra de Seúl.
    pt:
      title: Começa a Guerra da Coreia
      summary: Na madrugada de um domingo, forças norte-coreanas invadiram o Sul pelo paralelo 38, iniciando três anos de guerra, com milhões de mortos e feridos e incontáveis famílias separadas. Os nomes dos mortos sul-coreanos e da ONU cobrem as galerias do Memorial da Guerra, em Seul.
    vi:
      title: Chiến tranh Triều Tiên bùng nổ
      summary: Rạng sáng Chủ nhật, quân miền Bắc vượt vĩ tuyến 38 tấn công, mở đầu cuộc chiến ba năm làm hàng triệu người thương vong và vô số gia đình ly tán. Tên các tử sĩ Hàn Quốc và Liên Hợp Quốc được khắc dọc hành lang Nhà tưởng niệm Chiến tranh ở Seoul.
    th:
      title: สงครามเกาหลีปะทุ
      summary: เช้ามืดวันอาทิตย์ กองทัพเกาหลีเหนือบุกข้ามเส้นขนานที่ 38 เปิดสงครามสามปีที่มีผู้บาดเจ็บล้มตายหลายล้านและครอบครัวพลัดพรากนับไม่ถ้วน ชื่อทหารเกาหลีใต้และสหประชาชาติที่เสียชีวิตจารึกอยู่ตามระเบียงอนุสรณ์สถานสงครามในโซล
    id:
      title: Perang Korea pecah
      summary: Pada Minggu dini hari, pasukan Korea Utara menyerbu melintasi garis lintang 38, mengawali perang tiga tahun yang menelan jutaan korban dan memisahkan banyak keluarga. Nama prajurit Korea Selatan dan PBB yang gugur terukir di selasar Memorial Perang di Seoul.
