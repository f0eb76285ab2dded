id: tour-126719
region: gyeonggi
lat: 37.435562
lng: 127.023837
address: 경기도 과천시 광명로 181
importance: 2
category: culture
placeType: theme-park
isTop100: true
petPolicy: partial
texts:
  ko:
    name: 서울랜드
    description: 서울올림픽이 열린 1988년에 문을 연 이 놀이공원은 많은 한국인에게 소풍의 추억이 깃든 곳입니다. 그때의 아이들이 이제 자기 아이의 손을 잡고 찾아옵니다. 롤러코스터도 있지만 한국 애니메이션 캐릭터로 꾸민 놀이기구와 움직이는 공룡, 커다란 오르기 놀이터 덕분에 어린이와 함께하기에 특히 좋습니다. 여름에는 물놀이장이, 겨울에는 눈썰매장이 열립니다. 길을 찾을 때는 둥근 지구별 돔을 기준으로 삼고, 해가 진 뒤의 빛 공연도 기다려 보십시오.
  en:
    name: Seoul Land
    description: Opened in 1988, the year of the Seoul Olympics, this amusement park holds school trip memories for many Koreans, who now return with children of their own. There are roller coasters, but it especially suits younger visitors, with rides themed on Korean cartoon characters, moving dinosaurs and a huge climbing playground. Water play arrives in summer and sledding in winter. Use the big globe-shaped dome to keep your bearings among the wooded hills, and consider staying after sunset, when light shows take over the park.
  ja:
    name: ソウルランド
    description: ソウル五輪の年、1988年に開園したこの遊園地は、多くの韓国人にとって遠足の思い出の場所で、今は自分の子どもを連れて訪れる人もいます。ジェットコースターもありますが、韓国アニメのキャラクターの乗り物や動く恐竜、巨大なアスレチック遊具があり、特に小さな子ども向きです。夏は水遊び、冬はそり滑りが楽しめます。緑の丘に囲まれた園内では大きな球形ドームを目印にし、日没後の光のショーまで過ごすのもおすすめです。
  zh-Hans:
    name: 首尔乐园
    description: 这座游乐园在举办首尔奥运会的1988年开业，留有许多韩国人学生时代郊游的回忆，如今他们又带着自己的孩子回来。园里虽有过山车，却尤其适合年幼的游客，有韩国动画角色主题的游乐设施、会动的恐龙和巨大的攀爬乐园。夏天可以戏水，冬天可以滑雪橇。在绿丘环抱的园区里，可以把球形大穹顶当作路标，日落后不妨留下来看灯光表演。
  es:
    name: Seoul Land
    description: Inaugurado en 1988, año de los Juegos de Seúl, este parque de atracciones guarda recuerdos de excursiones escolares para muchos coreanos, que ahora vuelven con sus hijos. Hay montañas rusas, pero resulta ideal para los pequeños, con atracciones de personajes animados coreanos, dinosaurios móviles y una enorme zona para trepar. En verano hay juegos de agua y en invierno, trineos. Oriéntese entre las colinas boscosas por la gran cúpula esférica y, si puede, quédese tras el ocaso, cuando empiezan los espectáculos de luces.
  pt:
    name: Seoul Land
    description: Inaugurado em 1988, ano da Olimpíada de Seul, este parque de diversões guarda lembranças de excursões escolares para muitos coreanos, que agora voltam com os filhos. Há montanhas-russas, mas ele é ideal para os pequenos, com brinquedos de personagens de desenhos coreanos, dinossauros que se mexem e uma enorme área de escalada. No verão há brincadeiras com água e, no inverno, trenós. Oriente-se entre as colinas arborizadas pela grande cúpula esférica e, se puder, fique até escurecer, quando começam os espetáculos de luzes.
  vi:
    name: Công viên Seoul Land
    description: Mở cửa năm 1988, năm diễn ra Thế vận hội Seoul, công viên này lưu giữ kỷ niệm dã ngoại thời đi học của nhiều người Hàn, nay họ lại dắt con trở lại. Ở đây có tàu lượn, nhưng đặc biệt hợp với trẻ nhỏ nhờ các trò chơi theo nhân vật hoạt hình Hàn Quốc, khủng long chuyển động và khu leo trèo khổng lồ. Mùa hè có trò chơi nước, mùa đông có trượt tuyết bằng máng. Hãy lấy mái vòm hình cầu làm mốc giữa những đồi cây, và nán lại sau hoàng hôn để xem trình diễn ánh sáng.
  th:
    name: โซลแลนด์
    description: สวนสนุกแห่งนี้เปิดใน ค.ศ. 1988 ปีเดียวกับโอลิมปิกที่โซล เป็นความทรงจำวันทัศนศึกษาของชาวเกาหลีจำนวนมากซึ่งตอนนี้พาลูกกลับมาเที่ยว แม้มีรถไฟเหาะ แต่เหมาะกับเด็กเล็กเป็นพิเศษ เพราะมีเครื่องเล่นลายการ์ตูนเกาหลี ไดโนเสาร์ขยับได้ และสนามปีนป่ายขนาดใหญ่ ฤดูร้อนมีลานเล่นน้ำ ฤดูหนาวมีเลื่อนหิมะ ใช้โดมทรงกลมเป็นจุดสังเกตท่ามกลางเนินเขาเขียว และลองอยู่ต่อหลังตะวันตกดินเพื่อชมการแสดงแสงสี
  id:
    name: Seoul Land
    description: Dibuka pada 1988, tahun Olimpiade Seoul, taman hiburan ini menyimpan kenangan darmawisata banyak orang Korea, yang kini kembali bersama anak mereka. Ada kereta luncur, tetapi tempat ini terutama cocok bagi anak kecil, dengan wahana bertema tokoh kartun Korea, dinosaurus bergerak, dan arena panjat raksasa. Permainan air hadir pada musim panas dan seluncur salju pada musim dingin. Jadikan kubah bulat besarnya patokan di antara bukit berhutan, dan tinggallah hingga malam untuk menyaksikan pertunjukan cahaya.
