id: tour-128704
region: gyeongbuk
lat: 35.788624
lng: 129.222792
address: 경상북도 경주시 배동
importance: 3
category: history
placeType: mountain
designation: historic-site
era: silla
worldHeritageId: 976
texts:
  ko:
    name: 경주 남산
    description: 신라 사람들은 이 산의 바위 속에 부처가 머문다고 여겼습니다. 높이는 500미터가 안 되지만, 마흔 남짓한 골짜기에 절터 100여 곳과 석불 80여 구, 석탑 60여 기가 흩어져 있습니다. 시조 박혁거세가 태어났다는 우물도 이 기슭에 있습니다. 처음이라면 서쪽 삼릉의 소나무 숲에서 출발해 보십시오. 머리 없는 좌상, 선으로만 새긴 불상, 절벽의 큰 마애불이 차례로 나타납니다. 능선 너머 용장사 터의 석탑은 바위산 전체를 기단으로 삼고 서 있습니다.
  en:
    name: Namsan Mountain in Gyeongju
    description: The people of Silla believed that Buddhas dwelt inside these rocks. Though under five hundred metres high, Namsan holds over a hundred temple sites, some eighty stone Buddhas and sixty pagodas in about forty valleys. The kingdom's founder was supposedly born beside a well at its foot. For a first visit, start in the pines at Samneung, on the western side, and climb past a headless statue, delicate line engravings and a great cliff Buddha. Beyond the ridge, the Yongjangsa pagoda uses the whole mountain as its base.
  ja:
    name: 慶州 南山
    description: 新羅の人々は、この山の岩に仏が宿ると考えました。標高は500メートル足らずですが、約40の谷に100を超える寺跡、80体ほどの石仏、60基ほどの石塔が点在します。始祖の赫居世が生まれたという井戸も麓にあります。初めてなら西側の三陵の松林から歩き始めてください。首のない座像、線だけで刻まれた仏、崖の大きな磨崖仏が次々に現れます。尾根の先の茸長寺跡では、石塔が山全体を基壇にして立っています。
  zh-Hans:
    name: 庆州南山
    description: 新罗人相信，佛就住在这座山的岩石里。南山海拔不足五百米，约四十条山谷中却散布着一百多处寺址、八十来尊石佛和六十来座石塔。相传新罗始祖就诞生在山脚的一口井旁。初次来访，可以从西侧三陵的松林出发，沿途依次遇见无头坐像、线刻佛像和高大的摩崖佛。翻过山脊，茸长寺遗址的石塔把整座山当作了自己的台基。
  es:
    name: Monte Namsan de Gyeongju
    description: En Silla se creía que los budas habitaban estas rocas. Sin llegar a quinientos metros, el Namsan reúne en unos cuarenta valles más de cien solares de templos, unos ochenta budas de piedra y sesenta pagodas. El fundador del reino habría nacido junto a un pozo a sus pies. En una primera visita, parta del pinar de Samneung, al oeste, y suba junto a una estatua sin cabeza, finos grabados lineales y un gran Buda rupestre. Pasada la cresta, la pagoda de Yongjangsa usa toda la montaña como base.
  pt:
    name: Monte Namsan de Gyeongju
    description: Em Silla se acreditava que os budas moravam nestas rochas. Com menos de quinhentos metros, o Namsan reúne em cerca de quarenta vales mais de cem sítios de templos, uns oitenta budas de pedra e sessenta pagodes. O fundador do reino teria nascido junto a um poço no sopé. Na primeira visita, parta do pinheiral de Samneung, a oeste, e suba passando por uma estátua sem cabeça, finas gravuras de linhas e um grande Buda no paredão. Além da crista, o pagode de Yongjangsa usa a montanha inteira como base.
  vi:
    name: Núi Namsan ở Gyeongju
    description: Người Silla tin rằng chư Phật ngự trong đá núi này. Cao chưa đến năm trăm mét, Namsan có hơn một trăm nền chùa, khoảng tám mươi tượng Phật đá và sáu mươi ngọn tháp rải trong chừng bốn mươi thung lũng. Tương truyền vị vua khai quốc ra đời bên giếng nước dưới chân núi. Lần đầu đến, hãy xuất phát từ rừng thông Samneung phía tây, đi qua pho tượng mất đầu, các hình khắc nét mảnh và tượng Phật lớn trên vách. Qua sống núi, tháp chùa Yongjangsa lấy cả ngọn núi làm bệ.
  th:
    name: เขานัมซานแห่งคยองจู
    description: ชาวชิลลาเชื่อว่าพระพุทธเจ้าสถิตอยู่ในหินของเขาลูกนี้ แม้สูงไม่ถึงห้าร้อยเมตร แต่ในหุบเขาราวสี่สิบแห่งมีซากวัดกว่าร้อยแห่ง พระหินราวแปดสิบองค์ และเจดีย์หกสิบองค์ เล่ากันว่าปฐมกษัตริย์ถือกำเนิดข้างบ่อน้ำที่เชิงเขา หากมาครั้งแรก ควรเริ่มจากป่าสนซัมนึงด้านตะวันตก ขึ้นผ่านพระไร้เศียร ภาพพระลายเส้น และพระองค์ใหญ่บนหน้าผา พ้นสันเขาไป เจดีย์วัดยงจังซาใช้ภูเขาทั้งลูกเป็นฐาน
  id:
    name: Gunung Namsan di Gyeongju
    description: Orang Silla percaya para Buddha bersemayam di dalam bebatuan ini. Meski tak sampai lima ratus meter, Namsan menyimpan lebih dari seratus bekas kuil, sekitar delapan puluh arca Buddha, dan enam puluh pagoda di kira-kira empat puluh lembah. Pendiri kerajaan konon lahir dekat sumur di kakinya. Untuk kunjungan pertama, mulailah dari hutan pinus Samneung di barat, melewati arca tanpa kepala, ukiran garis halus, dan Buddha besar di tebing. Di balik punggung gunung, pagoda Yongjangsa menjadikan seluruh gunung alasnya.
