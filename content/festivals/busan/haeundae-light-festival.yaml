id: tour-2048902
region: busan
lat: 35.159206
lng: 129.161537
address: 부산광역시 해운대구 중동 1411-14
importance: 3
startDate: '2026-11-28'
endDate: '2027-01-10'
texts:
  ko:
    name: 해운대 빛축제
    description: 여름에 파라솔이 늘어서던 해운대 백사장을 겨울에는 빛 조형물이 채웁니다. 불빛은 구남로에서 시작해 바닷가까지 이어지며, 해마다 다른 주제로 트리와 미디어아트를 꾸밉니다. 지하철역 쪽에서 바다를 향해 걸어 보시기 바랍니다. 거리의 소음이 잦아들 즈음 파도 소리와 함께 반짝이는 모래밭이 펼쳐집니다.
  en:
    name: Haeundae Light Festival
    description: 'Where parasols crowd Haeundae Beach in summer, light sculptures take over in winter. The display runs down Gunam-ro street to the shore, with trees and media art arranged around a different theme each year. Walk from the subway station toward the sea: as the street noise fades, the glittering sand opens out to the sound of waves.'
  ja:
    name: 海雲台光祭り
    description: 夏にパラソルが並ぶ海雲台の砂浜を、冬は光のオブジェが埋めます。イルミネーションは亀南路から海辺まで続き、毎年違うテーマでツリーやメディアアートが飾られます。地下鉄の駅から海へ向かって歩いてみてください。街のざわめきが遠のくころ、波の音とともにきらめく砂浜が広がります。
  zh-Hans:
    name: 海云台灯光节
    description: 夏天插满遮阳伞的海云台沙滩，到了冬天便换上灯光雕塑。灯饰从龟南路一直延伸到海边，灯树和媒体艺术每年围绕不同的主题布置。请从地铁站朝大海走去，街市的喧闹渐渐退去时，闪烁的沙滩就伴着涛声在眼前展开。
  es:
    name: Festival de Luces de Haeundae
    description: 'Donde en verano se apiñan las sombrillas de Haeundae, en invierno se alzan esculturas luminosas. El recorrido baja por la calle Gunam-ro hasta la orilla, con árboles y arte digital en torno a un tema distinto cada año. Camine desde el metro hacia el mar: cuando se apaga el ruido de la calle, la arena centelleante aparece entre el rumor de las olas.'
  pt:
    name: Festival de Luzes de Haeundae
    description: 'Onde os guarda-sóis lotam a praia de Haeundae no verão, esculturas luminosas tomam conta no inverno. O percurso desce a rua Gunam-ro até a orla, com árvores e arte digital em torno de um tema diferente a cada ano. Caminhe do metrô em direção ao mar: quando o barulho da rua diminui, a areia cintilante surge ao som das ondas.'
  vi:
    name: Lễ hội ánh sáng Haeundae
    description: 'Bãi cát Haeundae mùa hè kín dù che nắng, đến mùa đông lại nhường chỗ cho các tác phẩm ánh sáng. Dải đèn chạy từ phố Gunam-ro ra tận bờ biển, với cây thông và nghệ thuật đa phương tiện đổi chủ đề hằng năm. Hãy đi từ ga tàu điện ngầm về phía biển: khi tiếng phố lắng xuống, bãi cát lấp lánh mở ra cùng tiếng sóng.'
  th:
    name: เทศกาลแสงไฟแฮอุนแด
    description: หาดแฮอุนแดที่แน่นด้วยร่มชายหาดในฤดูร้อน จะเต็มไปด้วยประติมากรรมแสงในฤดูหนาว ไฟประดับทอดจากถนนคูนัมโรไปจนถึงริมทะเล มีต้นคริสต์มาสและมีเดียอาร์ตที่เปลี่ยนหัวข้อทุกปี ลองเดินจากสถานีรถไฟใต้ดินมุ่งสู่ทะเล เมื่อเสียงเมืองค่อย ๆ เบาลง ผืนทรายระยิบระยับจะปรากฏพร้อมเสียงคลื่น
  id:
    name: Festival Cahaya Haeundae
    description: 'Pantai Haeundae yang penuh payung pada musim panas berganti dipenuhi instalasi cahaya pada musim dingin. Hiasannya membentang dari Jalan Gunam-ro hingga tepi laut, dengan pohon lampu dan seni media yang berganti tema setiap tahun. Berjalanlah dari stasiun kereta bawah tanah ke arah laut: saat riuh jalan mereda, pasir gemerlap terhampar diiringi debur ombak.'
