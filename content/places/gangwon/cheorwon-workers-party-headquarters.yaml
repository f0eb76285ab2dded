id: tour-264485
region: gangwon
lat: 38.255217
lng: 127.201968
address: 강원특별자치도 철원군 철원읍 금강산로 265
importance: 2
category: history
placeType: historic-site
designation: registered-heritage
era: modern
petPolicy: partial
texts:
  ko:
    name: 철원 노동당사
    description: 삼팔선 북쪽에 있는 철원은 광복 뒤 한국전쟁 전까지 북한 땅이었습니다. 1946년에 지은 이 삼층 건물은 그때 노동당이 지역 당사로 쓰던 곳입니다. 주변은 번화한 시가지였지만 전쟁으로 거의 다 사라졌고, 휴전선이 그어지면서 이 자리는 남쪽에 속하게 되었습니다. 지붕이 무너진 벽에 빼곡한 총탄과 포탄 자국을 살펴보시기 바랍니다. 빈 창으로 하늘이 보이는 이 폐허는 이제 평화를 기원하는 음악회의 무대가 되기도 합니다.
  en:
    name: Cheorwon Workers' Party Headquarters
    description: Cheorwon lies above the 38th parallel, so between liberation and the Korean War it belonged to the North. This three-storey building, completed in 1946, housed the local branch of the ruling Workers' Party. A busy town once surrounded it, but the fighting erased almost everything, and the armistice line left the ruin in the South. Look at the scorched walls, pitted all over by bullets and shells. With sky showing through its empty windows, the building now sometimes serves as a backdrop for peace concerts.
  ja:
    name: 鉄原労働党舎
    description: 三十八度線の北にある鉄原は、解放から朝鮮戦争までの間、北側に属していました。1946年に完成したこの三階建ての建物は、当時の労働党の地方党舎です。まわりはにぎやかな市街地でしたが戦争でほとんど失われ、休戦ラインが引かれると、この場所は南側になりました。焼け焦げた壁一面に残る銃弾や砲弾の跡をご覧ください。窓の向こうに空が見えるこの廃墟は、今では平和を願う音楽会の舞台になることもあります。
  zh-Hans:
    name: 铁原劳动党党舍
    description: 铁原位于三八线以北，从光复到朝鲜战争爆发前属于北方。这座1946年落成的三层楼房，当时是劳动党的地方党部。四周原是繁华的街市，却几乎被战火夷平，停战线划定后，这片废墟归入南方。请看焦黑的墙面上密密麻麻的枪眼和弹痕。透过空荡荡的窗口能望见天空，如今这里有时也成为祈愿和平的音乐会舞台。
  es:
    name: Sede del Partido del Trabajo en Cheorwon
    description: Cheorwon está por encima del paralelo 38, así que entre la liberación y la guerra de Corea perteneció al Norte. Este edificio de tres plantas, terminado en 1946, albergó la sede local del gobernante Partido del Trabajo. Lo rodeaba una ciudad animada, pero los combates lo borraron casi todo y la línea del armisticio dejó la ruina en el Sur. Observe los muros chamuscados, acribillados por balas y obuses. Con el cielo asomando por sus ventanas vacías, hoy sirve a veces de fondo para conciertos por la paz.
  pt:
    name: Sede do Partido dos Trabalhadores da Coreia em Cheorwon
    description: Cheorwon fica acima do paralelo 38 e, por isso, pertenceu ao Norte entre a libertação e a Guerra da Coreia. Este prédio de três andares, concluído em 1946, abrigou a sede local do partido governante. Havia uma cidade movimentada ao redor, mas os combates apagaram quase tudo, e a linha do armistício deixou a ruína no Sul. Observe as paredes chamuscadas, crivadas de balas e estilhaços. Com o céu aparecendo pelas janelas vazias, o edifício hoje serve às vezes de cenário para concertos pela paz.
  vi:
    name: Trụ sở Đảng Lao động ở Cheorwon
    description: Cheorwon nằm phía trên vĩ tuyến 38, nên từ ngày giải phóng đến Chiến tranh Triều Tiên, vùng này thuộc miền Bắc. Tòa nhà ba tầng hoàn thành năm 1946 từng là trụ sở địa phương của Đảng Lao động cầm quyền. Xung quanh vốn là phố xá sầm uất, nhưng chiến sự xóa sạch gần hết, và đường đình chiến để lại phế tích này cho miền Nam. Hãy nhìn những bức tường cháy sém, chi chít vết đạn pháo. Với khoảng trời hiện qua các ô cửa trống, nơi đây nay đôi khi làm nền cho hòa nhạc vì hòa bình.
  th:
    name: ที่ทำการพรรคแรงงานชอร์วอน
    description: ชอร์วอนอยู่เหนือเส้นขนานที่ 38 จึงเป็นของฝ่ายเหนือตั้งแต่ได้รับการปลดปล่อยจนถึงสงครามเกาหลี อาคารสามชั้นที่สร้างเสร็จใน ค.ศ. 1946 นี้เคยเป็นที่ทำการท้องถิ่นของพรรคแรงงาน รอบข้างเคยเป็นเมืองคึกคัก แต่การสู้รบลบไปเกือบหมด และเส้นสงบศึกทำให้ซากอาคารตกอยู่ในฝั่งใต้ ลองดูผนังไหม้เกรียมที่พรุนด้วยรอยกระสุนและปืนใหญ่ ทุกวันนี้อาคารที่มองเห็นท้องฟ้าผ่านหน้าต่างว่างเปล่าใช้เป็นฉากคอนเสิร์ตเพื่อสันติภาพในบางโอกาส
  id:
    name: Gedung Partai Buruh Cheorwon
    description: Cheorwon terletak di atas garis lintang 38, sehingga sejak pembebasan sampai Perang Korea daerah ini milik pihak Utara. Gedung tiga lantai yang rampung pada 1946 ini menjadi kantor cabang Partai Buruh yang berkuasa. Dahulu ada kota ramai di sekelilingnya, tetapi pertempuran menghapus hampir semuanya, dan garis gencatan senjata menempatkan reruntuhan ini di Selatan. Lihatlah dinding hangus yang penuh bekas peluru dan meriam. Dengan langit tampak melalui jendela kosongnya, gedung ini kini sesekali menjadi latar konser perdamaian.
