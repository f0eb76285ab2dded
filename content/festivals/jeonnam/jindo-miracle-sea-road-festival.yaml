id: tour-506909
region: jeonnam
lat: 34.433726
lng: 126.35294
address: 전남광주통합특별시 진도군 고군면 신비의바닷길 74
importance: 3
startDate: '2026-04-17'
endDate: '2026-04-20'
texts:
  ko:
    name: 진도 신비의 바닷길 축제
    description: 물이 가장 많이 빠지는 봄날, 진도 회동마을과 작은 섬 모도 사이에 약 2킬로미터의 바닷길이 드러납니다. 가족과 헤어진 뽕할머니의 기도에 용왕이 길을 열어 주었다는 전설이 전합니다. 사람들은 긴 장화를 신고 줄지어 바다 밑바닥을 걷습니다. 길은 한 시간쯤만 열리니 물때를 꼭 확인하시기 바랍니다.
  en:
    name: Jindo Miracle Sea Road Festival
    description: At the lowest tides of spring, a path about two kilometers long emerges between Hoedong village on Jindo and the islet of Modo. Legend says the Dragon King opened it for Grandmother Ppong, who prayed to rejoin her family. Crowds in tall boots file across the seabed. The way stays open only about an hour, so check the tide times.
  ja:
    name: 珍島神秘の海割れ祭り
    description: 潮が最も大きく引く春の日、珍島の回洞村と小島の茅島の間に、約2キロの道が現れます。家族と離れたポンおばあさんの祈りに応え、竜王が開いたと伝わる道です。人々は長靴を履き、列をなして海の底を歩きます。道が開くのは1時間ほどなので、干潮の時刻を必ず確かめてください。
  zh-Hans:
    name: 珍岛神秘海路节
    description: 春季潮水退得最低时，珍岛回洞村与小岛茅岛之间会露出一条约两公里长的路。相传桑婆婆祈求与家人团聚，龙王便为她分开了大海。游人穿着长筒靴，排成长队走过海底。海路只开一小时左右，请务必事先查好潮汐时间。
  es:
    name: Festival del Camino Milagroso del Mar de Jindo
    description: Con las mareas más bajas de la primavera surge un camino de unos dos kilómetros entre Hoedong, en Jindo, y el islote de Modo. Según la leyenda, el Rey Dragón lo abrió para la abuela Ppong, que rogaba reunirse con su familia. La multitud cruza el fondo marino con botas altas. El paso dura cerca de una hora, así que consulte las mareas.
  pt:
    name: Festival do Caminho Milagroso do Mar de Jindo
    description: Nas marés mais baixas da primavera, surge um caminho de cerca de dois quilômetros entre Hoedong, em Jindo, e a ilhota de Modo. Diz a lenda que o Rei Dragão o abriu para a vovó Ppong, que rezava para reencontrar a família. A multidão cruza o fundo do mar de botas altas. A passagem dura cerca de uma hora, então consulte as marés.
  vi:
    name: Lễ hội con đường biển kỳ bí Jindo
    description: Vào kỳ nước ròng nhất mùa xuân, một lối đi dài chừng hai ki-lô-mét hiện ra giữa làng Hoedong ở Jindo và đảo nhỏ Modo. Tương truyền Long Vương mở đường cho bà Ppong, người cầu xin được đoàn tụ gia đình. Dòng người đi ủng cao nối nhau băng qua đáy biển. Đường chỉ mở khoảng một giờ, nên hãy xem trước lịch thủy triều.
  th:
    name: เทศกาลทะเลแหวกชินโด
    description: ในวันที่น้ำลงต่ำสุดของฤดูใบไม้ผลิ ทางเดินยาวราวสองกิโลเมตรจะโผล่ขึ้นระหว่างหมู่บ้านฮเวดงบนเกาะชินโดกับเกาะโมโด ตำนานเล่าว่าพญามังกรเปิดทางให้ยายปงผู้อธิษฐานขอพบครอบครัวอีกครั้ง ผู้คนสวมรองเท้าบูตยาวเดินเรียงแถวข้ามพื้นทะเล ทางเปิดเพียงราวหนึ่งชั่วโมง จึงควรตรวจสอบเวลาน้ำลงก่อน
  id:
    name: Festival Jalan Laut Ajaib Jindo
    description: Pada surut terendah musim semi, jalan sepanjang kira-kira dua kilometer muncul antara Desa Hoedong di Jindo dan pulau kecil Modo. Konon Raja Naga membukanya bagi Nenek Ppong, yang berdoa agar bertemu lagi dengan keluarganya. Orang-orang bersepatu bot tinggi beriringan melintasi dasar laut. Jalan hanya terbuka sekitar satu jam, jadi periksa jadwal pasang surut.
