id: tour-1907801
region: jeju
lat: 33.449823
lng: 126.617747
address: 제주특별자치도 제주시 명림로 430
importance: 3
category: history
placeType: monument
era: modern
texts:
  ko:
    name: 제주4·3평화공원
    description: '1947년부터 1954년까지 제주에서는 당시 인구의 약 10분의 1인 2만 5천에서 3만 명이 목숨을 잃은 것으로 추정됩니다. 4·3이라는 이름은 1948년 4월 3일의 좌익 무장봉기에서 왔으며, 희생자 대부분은 군경의 진압 과정에서 숨진 민간인이었습니다. 수십 년 동안 유족은 이 일을 입에 올릴 수 없었습니다. 기념관에는 아직 글자를 새기지 않은 백비가 누워 있고, 바깥에는 희생자의 이름을 새긴 비석과 시신을 찾지 못한 이들의 표석이 늘어서 있습니다.'
  en:
    name: Jeju April 3 Peace Park
    description: Between 1947 and 1954, an estimated 25,000 to 30,000 people died on Jeju, about a tenth of its population. The events are named for a leftist armed uprising on April 3, 1948, though most victims were civilians killed as soldiers and police suppressed it. For decades their families could not speak of them. Inside the memorial hall lies a white stone, still without an inscription. Outside stand tablets carved with victims' names and rows of markers for those whose bodies were never found.
  ja:
    name: 済州4・3平和公園
    description: '1947年から1954年にかけて、済州島では当時の人口の約1割にあたる2万5000人から3万人が命を落としたと推定されています。名称は1948年4月3日の左派の武装蜂起に由来しますが、犠牲者の多くは軍と警察の鎮圧で亡くなった民間人でした。遺族は何十年もの間、そのことを口にできませんでした。記念館には、まだ文字の刻まれていない白い碑が横たわっています。屋外には犠牲者の名を刻んだ碑と、遺体の見つからない人々の標石が並びます。'
  zh-Hans:
    name: 济州4·3和平公园
    description: 据估计，1947年至1954年间，济州岛有2.5万至3万人丧生，约占当时人口的十分之一。事件得名于1948年4月3日的左翼武装起事，而遇难者大多是在军警镇压中死去的平民。此后数十年，遗属都无法公开谈起亲人的遭遇。纪念馆内横卧着一块至今没有刻字的白碑。馆外立有镌刻遇难者姓名的石碑，还有一排排标石，纪念那些始终未能找到遗体的人。
  es:
    name: Parque de la Paz del 3 de Abril de Jeju
    description: Entre 1947 y 1954 murieron en Jeju, según se estima, de 25 000 a 30 000 personas, cerca de una décima parte de la población. Los hechos toman su nombre de un alzamiento armado izquierdista del 3 de abril de 1948, aunque la mayoría de las víctimas fueron civiles muertos en la represión militar y policial. Durante décadas, sus familias no pudieron hablar de ello. En la sala conmemorativa yace una estela blanca, aún sin inscripción. Fuera hay losas con los nombres de las víctimas e hileras de lápidas por los desaparecidos.
  pt:
    name: Parque da Paz 3 de Abril de Jeju
    description: Entre 1947 e 1954, estima-se que de 25 mil a 30 mil pessoas morreram em Jeju, cerca de um décimo da população. Os acontecimentos levam o nome de um levante armado de esquerda em 3 de abril de 1948, mas a maioria das vítimas eram civis mortos na repressão militar e policial. Por décadas, as famílias não puderam falar do assunto. No memorial repousa uma estela branca, ainda sem inscrição. Do lado de fora há placas com os nomes das vítimas e fileiras de lápides para os desaparecidos.
  vi:
    name: Công viên Hòa bình Jeju 3 tháng 4
    description: Từ năm 1947 đến 1954, ước tính 25.000 đến 30.000 người đã thiệt mạng ở Jeju, khoảng một phần mười dân số đảo. Sự kiện mang tên cuộc nổi dậy vũ trang của cánh tả ngày 3 tháng 4 năm 1948, nhưng phần lớn nạn nhân là dân thường chết khi quân đội và cảnh sát trấn áp. Suốt nhiều thập niên, gia đình họ không thể nhắc đến chuyện này. Trong nhà tưởng niệm có tấm bia trắng đặt nằm, đến nay chưa khắc chữ. Bên ngoài là bia khắc tên nạn nhân và những hàng mộ chí cho người không tìm thấy thi hài.
  th:
    name: สวนสันติภาพเชจู 3 เมษายน
    description: ระหว่าง ค.ศ. 1947 ถึง 1954 คาดว่ามีผู้เสียชีวิตบนเกาะเชจู 25,000 ถึง 30,000 คน หรือราวหนึ่งในสิบของประชากร เหตุการณ์ได้ชื่อจากการลุกฮือด้วยอาวุธของฝ่ายซ้ายเมื่อวันที่ 3 เมษายน ค.ศ. 1948 แต่เหยื่อส่วนใหญ่เป็นพลเรือนที่เสียชีวิตจากการปราบปรามของทหารและตำรวจ ครอบครัวของพวกเขาพูดถึงเรื่องนี้ไม่ได้นานหลายสิบปี ในอาคารอนุสรณ์มีศิลาสีขาววางนอนอยู่โดยยังไม่มีคำจารึก ด้านนอกมีแผ่นหินสลักชื่อผู้เสียชีวิต และป้ายหินเรียงเป็นแถวสำหรับผู้ที่ไม่เคยพบร่าง
  id:
    name: Taman Perdamaian Jeju 3 April
    description: Antara 1947 dan 1954, diperkirakan 25.000 hingga 30.000 orang tewas di Jeju, sekitar sepersepuluh penduduknya. Peristiwa ini dinamai menurut pemberontakan bersenjata kaum kiri pada 3 April 1948, tetapi sebagian besar korban adalah warga sipil yang terbunuh dalam penumpasan oleh tentara dan polisi. Puluhan tahun lamanya keluarga mereka tidak dapat membicarakannya. Di gedung peringatan terbaring batu putih yang belum bertulisan. Di luar berdiri prasasti berisi nama korban dan deretan nisan bagi mereka yang jasadnya tak pernah ditemukan.
