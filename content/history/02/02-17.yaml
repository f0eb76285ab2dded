- id: 1971-jamsil-channel-works
  year: 1971
  calendar: gregorian
  placeIds: [tour-754052]
  source:
    dataset: kowiki-article
    reference: 잠실섬
  texts:
    ko:
      title: 잠실, 섬에서 뭍으로
      summary: 한강의 섬이던 잠실을 육지로 만들려고 남쪽 물길인 송파강을 막는 공사가 시작되었습니다. 오늘날 벚나무에 둘러싸인 석촌호수는 그때 끊긴 옛 강줄기의 흔적입니다.
    en:
      title: Jamsil stops being an island
      summary: Work began on damming the southern channel of the Han River, which would join the island of Jamsil to the mainland. Seokchon Lake, now ringed by cherry trees and towers, is what remains of that lost stretch of river.
    ja:
      title: 蚕室が島から陸へ
      summary: 漢江の島だった蚕室を陸続きにするため、南側の流れをせき止める工事が始まりました。いま桜並木と高層ビルに囲まれた石村湖は、そのとき断たれた川筋の名残です。
    zh-Hans:
      title: 蚕室由岛变陆
      summary: 为了让汉江中的蚕室岛与陆地相连，截断南侧河道的工程开工。如今樱花树与高楼环绕的石村湖，就是那段旧河道留下的痕迹。
    es:
      title: Jamsil deja de ser isla
      summary: Comenzaron las obras para cerrar el brazo sur del río Han y unir así la isla de Jamsil a tierra firme. El lago Seokchon, hoy rodeado de cerezos y rascacielos, es lo que queda de aquel tramo perdido del río.
    pt:
      title: Jamsil deixa de ser ilha
      summary: Começaram as obras para fechar o braço sul do rio Han e ligar a ilha de Jamsil à terra firme. O lago Seokchon, hoje cercado de cerejeiras e arranha-céus, é o que sobrou daquele trecho perdido do rio.
    vi:
      title: Jamsil không còn là đảo
      summary: Công trình chặn nhánh phía nam sông Hàn được khởi công để nối đảo Jamsil với đất liền. Hồ Seokchon, nay được hàng anh đào và các cao ốc bao quanh, là dấu tích còn lại của khúc sông ấy.
    th:
      title: ชัมชิลไม่เป็นเกาะอีกต่อไป
      summary: งานปิดกั้นลำน้ำสายใต้ของแม่น้ำฮันเริ่มขึ้นเพื่อเชื่อมเกาะชัมชิลเข้ากับแผ่นดิน ทะเลสาบซอกชนที่วันนี้รายล้อมด้วยต้นซากุระและตึกสูงคือร่องรอยของลำน้ำที่หายไปสายนั้น
    id:
      title: Jamsil tak lagi berupa pulau
      summary: Pembendungan cabang selatan Sungai Han dimulai untuk menyatukan Pulau Jamsil dengan daratan. Danau Seokchon, yang kini dikelilingi pohon sakura dan gedung tinggi, adalah sisa alur sungai yang hilang itu.
