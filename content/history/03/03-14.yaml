- id: 1593-battle-of-haengju
  year: 1593
  calendar: gregorian
  lunarDate: { year: 1593, month: 2, day: 12 }
  placeIds: [tour-125562]
  source:
    dataset: wikidata
    reference: Q279611
  texts:
    ko:
      title: 행주 대첩
      summary: 권율이 이끄는 수천 명의 군사가 한강 가 행주산성에서 약 3만 명의 일본군을 하루 종일 막아 냈습니다. 화차가 큰 몫을 했고, 여성들이 치마에 돌을 날랐다는 이야기도 전합니다.
    en:
      title: The Battle of Haengju
      summary: A few thousand defenders under Gwon Yul held Haengjusanseong Fortress, above the Han River, against day-long attacks by about thirty thousand Japanese troops. Rocket carts helped to win the battle, and tradition says that women carried stones in their aprons.
    ja:
      title: 幸州山城の戦い
      summary: 権慄の率いる数千の兵が、漢江のほとりの幸州山城で約3万の日本軍の攻撃を一日中しのぎました。火車が威力を発揮し、女性たちが前掛けで石を運んだという話も伝わっています。
    zh-Hans:
      title: 幸州大捷
      summary: 权栗率数千守军在汉江边的幸州山城，顶住了约三万日军一整天的进攻。发射火箭的战车立下大功，相传妇女们还用围裙搬运石块。
    es:
      title: La batalla de Haengju
      summary: Unos pocos miles de hombres al mando de Gwon Yul defendieron todo un día la Fortaleza Haengjusanseong, sobre el río Han, frente a unos treinta mil japoneses. Los carros lanzacohetes fueron decisivos, y se cuenta que las mujeres acarreaban piedras en sus delantales.
    pt:
      title: A batalha de Haengju
      summary: Poucos milhares de homens sob Gwon Yul defenderam por um dia inteiro a Fortaleza Haengjusanseong, sobre o rio Han, contra cerca de trinta mil japoneses. Carros lança-foguetes foram decisivos, e conta-se que as mulheres carregavam pedras nos aventais.
    vi:
      title: Trận Haengju
      summary: Vài nghìn quân do Gwon Yul chỉ huy giữ vững Thành Haengjusanseong bên sông Hàn suốt một ngày trước khoảng ba vạn quân Nhật. Xe phóng hỏa tiễn góp công lớn, và tương truyền phụ nữ đã dùng tạp dề khuân đá.
    th:
      title: ยุทธการแฮงจู
      summary: ทหารไม่กี่พันนายใต้บัญชาควอนยุลรักษาป้อมแฮงจูซันซองริมแม่น้ำฮันไว้ได้จากการโจมตีตลอดวันของทหารญี่ปุ่นราวสามหมื่น รถยิงธนูไฟมีส่วนสำคัญ และเล่ากันว่าเหล่าสตรีใช้ผ้ากันเปื้อนขนก้อนหิน
    id:
      title: Pertempuran Haengju
      summary: Beberapa ribu prajurit pimpinan Gwon Yul mempertahankan Benteng Haengjusanseong di tepi Sungai Han sehari penuh dari sekitar tiga puluh ribu tentara Jepang. Kereta peluncur roket berperan besar, dan konon kaum perempuan mengangkut batu dengan celemek.
