# Terms that are also common proper names. They are not translated at the start of a name:
# 초당순두부마을 is in Chodang, and has nothing to do with a cottage.
homonyms: 초당 정문 연대 고가 입석 포대 사당 부도 정자 초상 진영 지석 원고 도성 토성 진성 산성 동문 서문 남문 북문 성지 요지 사지 정사 동산 송림 대교 상가 구곡 화랑 다원 선원 금관 영정 사우 재사 신당 제당 공소 반송 백송 수림 원림 사구 군도 동상 석불 미륵 선돌 석교 홍교 봉수 관사 종가 주택 방죽 전적 문서 시비 금표 각자 종각 약수 교사 매병 방목 완문 당산 가사 대왕 전 권 차 집 목사 복장 존 몰 대군 인문 전용 수달 해전 순례 순국 필 관음 북한 광산 금당 노송 노루 문헌 기암 수문 수산 벽천 삼문 선창 부인 해저 대제 대사 정기 제기 제상 전기 유리 황금 동화 구조 어류 바둑 시루 방어 도청 심경 장교 서재 유구 대학 광복 처 소라 유등 지리 관문 사적 간이 모래 원조 무인 위시 국사 개장 농기 조개 보리 기독 단소 상회 명기 가묘 제이 화교 단지 가마 공사 대안 명가 분지 대북 만장 적거 신위 지원 전문 건조 표지 수령 이형 모전 발형 박지 조성 일반 선종 공구 기계 서화 명승 유지 일보 삼현 삼효 양세 귀인 구관 내 겸 쌍 산호 하부 전원 중수 고원 세기 에이 신한 삼촌 번지 구이 성서 슬로 분원 태자 해풍

# Proper names that contain a term by chance, and are never split:
# 동화사 is a temple, and has nothing to do with a fairy tale.
unsplitNames: 주화엄법계관문 동화사 부인사 관음사 관문사 노송사 파계사 보리암 심경암 북한산 북한강 구조라 서재필 박제상 정기룡 백정기 전기필 석주선 광복로 대학로 자유로 어류정 방어진 수산제 서오지리 시루봉 국사봉 황금산 황새울 동화울 모래내 바람재 바람아래 고라데이 안다미로 제기동 장교동 서부동 달성보 신화랑 웅진성 울릉도 효자촌 거린사슴 아기씨당 강당말 가야진사 아자개 김장생 배재학당 흥동 장학당 대사습청 무민당 만묵당 송천사 미래지 처사각 포니정 오아식스 한생연 용천사 이상설 자비선사 은행동 박경리 윤봉길 송준길 송광사 부석사 화엄사 범어사 불갑사 장안사 삼길포 장군봉 독수리봉 공산성 비둘기낭 칠포 해오름 청자골 녹차골 염전골 인삼골 공항교 만화방초 가야산 달구벌 버섯구지 황섬 이유길 한강연원록 임진각 구암동 버드내 양무공사 바람새 작은내 효자도 코라디움 동대구역 장승포항 묘관음사 호국지장사 부산진성 용문사 욕지도 남한강 능가사 수마제전 소록도 이기대 비로사 전주천 마의태자 매향리 왕궁리 삼길 우이천 줄포만 안양천 도갑사 대원사 명봉사 어깨동무 오정대 낙생대 봉황대 오랑대 부산포진

# Titles that follow a name in Korean and precede it in English: "General Kim Yu-sin".
titles: 장군 대사 대선사 국사 율사 왕사 화상 스님 공주 옹주 대군 대원군 부원군 왕후 황후 황제 대왕 세자 대통령 의사 열사 목사 신부 전도사 추기경

# Terms that follow the name of a person, which is then written as in "Yi Hyo-seok Birthplace".
personTerms: 생가 생가터 생가지 묘 묘소 묘역 의묘 묘비 묘갈 신도비 유허비 선정비 순절비 선생 장군 열사 의사 박사 대통령 가옥 고택 고가 정려 정려각 정려문 정려비 효자각 효자문 효자비 충신문 문학관 초상 영정 동상 부조묘 유품 시비 기념관 비각 승전비 목사 시인 교지 필 친필 유묵 관련 예복 유서 불망비 영세불망비 선생비 장군비 묘표 지석 초상화 사당 유허지 문적 공적비 송덕비 영정각 효행비 충효각 효열각 정효각 충신각 정문 흉상 신부 추기경 화백

surnames:
  김: Kim
  이: Yi
  박: Park
  최: Choe
  정: Jeong
  강: Kang
  조: Jo
  윤: Yun
  장: Jang
  임: Im
  한: Han
  오: Oh
  서: Seo
  신: Sin
  권: Gwon
  황: Hwang
  안: An
  송: Song
  류: Ryu
  유: Yu
  전: Jeon
  홍: Hong
  고: Go
  문: Mun
  양: Yang
  손: Son
  배: Bae
  백: Baek
  허: Heo
  남: Nam
  심: Sim
  노: Noh
  곽: Gwak
  민: Min
  변: Byeon
  채: Chae
  엄: Eom
  성: Seong
